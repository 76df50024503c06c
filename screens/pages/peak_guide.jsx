import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { FactsCard } from '../../components/cards/facts_card';
import { StartCards } from '../../components/cards/start_card';
import { AppText } from '../../components/controls/app_text';
import { Button } from '../../components/controls/button';
import { ButtonRow } from '../../components/controls/button_row';
import { DirectionsButton } from '../../components/controls/directions_button';
import { SectionHeading } from '../../components/layout/headings';
import { useWording } from '../../state/use_wording';

/** All that the catalogue says of a peak, and how to get there. */
export function PeakGuide({ peak, onOpenMap }) {
  const { t, localText } = useWording();
  return (
    <>
      <FactsCard peak={peak} />
      <AppText kind="paragraph">{localText(peak, 'description')}</AppText>
      <SectionHeading>{t('peak.estimate')}</SectionHeading>
      <AppText kind="paragraph">{localText(peak, 'difficulty_note')}</AppText>
      <SectionHeading>{t('start.title')}</SectionHeading>
      <StartCards peak={peak} />
      <ButtonRow>
        <Button
          testID="open-on-map"
          kind="outline"
          icon={faMapLocationDot}
          label={t('peak.open_on_map')}
          onPress={onOpenMap}
        />
        <DirectionsButton testID="directions" to={peak} label={t('peak.directions')} />
      </ButtonRow>
      <AppText kind="small" colour="muted">
        {t('peak.summit_not_start')}
      </AppText>
    </>
  );
}
