import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { openDirections } from '../../device/directions';
import { mountainOf, PEAKS, rangeOf } from '../../rules/catalogue.js';
import { useClimbed } from '../../state/diary_hooks';
import { showToast } from '../../state/overlays';
import { useFix, useFixIsLive } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { Button } from '../../components/controls/button';
import { ButtonRow } from '../../components/controls/button_row';
import { LogButton } from '../../components/controls/log_button';
import { AppText } from '../../components/controls/app_text';
import { SectionHeading } from '../../components/layout/headings';
import { SmallMap } from '../../components/map/small_map';
import { ClimbedMark } from '../../components/cards/climbed_mark';
import { DifficultyBadge } from '../../components/cards/difficulty_badge';
import { FactsCard } from '../../components/cards/facts_card';
import { NoticeCard } from '../../components/cards/notice_card';

function PeakFacts({ peak }) {
  const { t, localText, metres, distanceAndPoint, language } = useWording();
  const fix = useFix();
  const isLive = useFixIsLive();
  const range = localText(rangeOf(peak), 'name');
  const mountain = mountainOf(peak, language);
  return (
    <FactsCard
      facts={[
        [t('peak.elevation'), metres(peak.elevation_m)],
        [t('peak.mountain'), mountain !== range && mountain],
        [t('filters.range'), range],
        [t('filters.region'), localText(peak, 'region')],
        [t('filters.difficulty'), <DifficultyBadge key="badge" difficulty={peak.difficulty} />],
        [t(isLive ? 'peak.from_you' : 'peak.from_last_fix'), fix && t('peak.way', distanceAndPoint(fix, peak))],
        [t('peak.start'), localText(peak, 'start')],
        // With decimal points in both languages, as maps apps expect them when pasted.
        [t('peak.coordinates'), `${peak.lat.toFixed(5)}, ${peak.lon.toFixed(5)}`],
      ]}
    />
  );
}

/** All that the catalogue says of a peak, and what can be done with it. */
export function PeakGuide({ peak }) {
  const { t, localText, fullName } = useWording();
  const navigation = useNavigation();
  const isClimbed = useClimbed().has(peak.id);
  const caution = localText(peak, 'access');
  const openOnMap = () => navigation.popTo('Tabs', { screen: 'Map', params: { peak: peak.id } });
  const getDirections = () =>
    openDirections(peak, localText(peak, 'name')).catch(() => showToast(t('peak.no_maps_app')));

  return (
    <View style={styles.guide}>
      <SmallMap peak={peak} label={t('peak.map_of', { peak: fullName(peak) })} onPress={openOnMap} />
      <View style={styles.standing}>
        <AppText colour="muted">{t('peak.rank', { number: peak.number, total: PEAKS.length })}</AppText>
        {isClimbed && <ClimbedMark />}
      </View>
      <LogButton peakId={peak.id} />
      {caution && <NoticeCard testID="access-caution" tone="caution" text={caution} />}
      <PeakFacts peak={peak} />
      <AppText kind="paragraph">{localText(peak, 'description')}</AppText>
      <SectionHeading>{t('peak.estimate')}</SectionHeading>
      <AppText kind="paragraph">{localText(peak, 'difficulty_note')}</AppText>
      <ButtonRow>
        <Button
          testID="open-on-map"
          kind="outline"
          icon={faMapLocationDot}
          label={t('peak.open_on_map')}
          onPress={openOnMap}
        />
        <Button
          testID="directions"
          kind="outline"
          icon={faDiamondTurnRight}
          label={t('peak.directions')}
          onPress={getDirections}
        />
      </ButtonRow>
      <AppText kind="small" colour="muted">
        {t('peak.summit_not_start')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: 12 },
  standing: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
