import { EmptyCard } from '../../components/cards/empty_card';
import { AfterPaint } from '../../components/hooks/after_paint';
import { Page } from '../../components/layout/page';
import { findPeak } from '../../rules/catalogue.js';
import { usePositionWatch } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { PeakClimbs } from './peak_climbs';
import { PeakGuide } from './peak_guide';
import { PeakTop } from './peak_top';

export function PeakPage({ route, navigation }) {
  const { t } = useWording();
  const peak = findPeak(route.params?.id);
  usePositionWatch();

  if (!peak) {
    return (
      <Page>
        <EmptyCard text={t('peak.unknown')} />
      </Page>
    );
  }
  const openMap = () => navigation.popTo('Tabs', { screen: 'Map', params: { peak: peak.id } });
  return (
    <Page key={peak.id} testID="peak-page">
      <PeakTop peak={peak} onOpenMap={openMap} />
      <PeakClimbs peak={peak} />
      <AfterPaint>
        <PeakGuide peak={peak} onOpenMap={openMap} />
      </AfterPaint>
    </Page>
  );
}
