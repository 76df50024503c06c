import { StyleSheet, View } from 'react-native';
import { AccessCaution } from '../../components/cards/access_caution';
import { ClimbedMark } from '../../components/cards/climbed_mark';
import { AppText } from '../../components/controls/app_text';
import { LogButton } from '../../components/controls/log_button';
import { SmallMap } from '../../components/map/small_map';
import { PlanBar } from '../../components/plans/plan_bar';
import { PEAKS } from '../../rules/catalogue.js';
import { useClimbed } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';

/** The top of a peak's page: where it is, whether it is climbed, and the main action. */
export function PeakTop({ peak, onOpenMap }) {
  const { t, fullName } = useWording();
  const isClimbed = useClimbed().has(peak.id);
  return (
    <>
      <SmallMap peak={peak} label={t('peak.map_of', { peak: fullName(peak) })} onPress={onOpenMap} />
      <View style={styles.standing}>
        <AppText colour="muted">{t('peak.rank', { number: peak.number, total: PEAKS.length })}</AppText>
        {isClimbed && <ClimbedMark />}
      </View>
      <LogButton peakId={peak.id} />
      <AccessCaution testID="access-caution" peak={peak} />
      <PlanBar peak={peak} />
    </>
  );
}

const styles = StyleSheet.create({
  standing: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
