import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMap, useMapState } from '../../state/map_hooks';
import { useApproachedPeak, useFixIsLive } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { AccessCaution } from '../cards/access_caution';
import { ClimbedMark } from '../cards/climbed_mark';
import { DifficultyBadge } from '../cards/difficulty_badge';
import { UsualStartCard } from '../cards/start_card';
import { SummitApproachCard } from '../cards/summit_approach_card';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { LogButton } from '../controls/log_button';
import { PlanBar } from '../plans/plan_bar';
import { SheetScroll } from '../sheets/sheet';
import { WhileInView } from './while_in_view';

function Distance({ peak }) {
  const { t, localText, distanceAndPoint } = useWording();
  const [origin, fix] = useMapState((state) => [state.origin === peak ? null : state.origin, state.fix]);
  const isLive = useFixIsLive();
  if (!origin && !fix) return null;
  const from = origin ? (origin.id ? 'place' : 'pin') : isLive ? 'you' : 'last_fix';
  const course = distanceAndPoint(origin ?? fix, peak);
  const place = origin && localText(origin, 'name');
  return (
    <AppText kind="small">{t(`map.${course.point ? 'way_from' : 'beside'}_${from}`, { ...course, place })}</AppText>
  );
}

export function PeakSummary({ peak }) {
  const { t, metres } = useWording();
  const navigation = useNavigation();
  const map = useMap();
  const isClimbed = useMapState(({ climbed }) => climbed.has(peak.id));
  // The approach then comes first, and holds the access caution.
  const isApproached = useApproachedPeak() === peak;
  const approach = (
    <WhileInView>
      <SummitApproachCard compact />
    </WhileInView>
  );

  return (
    <SheetScroll testID="peak-summary" contentStyle={styles.summary}>
      {isApproached && approach}
      <View style={styles.facts}>
        <AppText kind="strong">{metres(peak.elevation_m)}</AppText>
        <DifficultyBadge difficulty={peak.difficulty} />
        {isClimbed && <ClimbedMark />}
        <Distance peak={peak} />
      </View>
      <PlanBar peak={peak} />
      <ButtonRow>
        <LogButton peakId={peak.id} />
        <Button
          testID="peak-details"
          kind="outline"
          label={t('map.details')}
          onPress={() => navigation.navigate('Peak', { id: peak.id })}
        />
        <Button testID="peaks-near" kind="outline" label={t('map.peaks_near')} onPress={() => map.measureFrom(peak)} />
      </ButtonRow>
      {!isApproached && <AccessCaution testID="summary-caution" peak={peak} />}
      <UsualStartCard peak={peak} />
      {!isApproached && approach}
    </SheetScroll>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: 12 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 4 },
});
