import { faMagnifyingGlassLocation } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassLocation';
import { StyleSheet, View } from 'react-native';
import { SUMMIT_ERROR_M } from '../../rules/approach.js';
import { hasNamesake } from '../../rules/catalogue.js';
import { isRepeat } from '../../rules/diary.js';
import { useApproach } from '../../state/approach_hooks';
import { useDiary, useLogClimb } from '../../state/diary_hooks';
import { useApproachedPeak } from '../../state/position_hooks';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { useTextWidth } from '../hooks/use_text_width';
import { surfaces } from '../theme';
import { AccessCaution } from './access_caution';
import { NoticeCard } from './notice_card';
import { SummitPointer } from './summit_pointer';

const ROUNDING_M = 10;
const JUST_NOW_S = 5;

function distanceInWords(distance, { t, metres }) {
  if (distance < ROUNDING_M) return t('approach.under', { distance: metres(ROUNDING_M) });
  return metres(Math.round(distance / ROUNDING_M) * ROUNDING_M);
}

function fixInWords({ accuracy, ageMs }, { t, metres }) {
  const seconds = Math.floor(ageMs / 1000);
  const age =
    seconds < JUST_NOW_S
      ? t('approach.just_now')
      : seconds < 60
        ? t('approach.seconds_ago', { seconds })
        : t('approach.minutes_ago', { minutes: Math.floor(seconds / 60) });
  return accuracy === null
    ? t('approach.fix_of_unknown_accuracy', { age })
    : t('approach.fix', { accuracy: metres(Math.ceil(accuracy)), age });
}

function verdictOf({ isAtTop, isFresh, isAccurate }) {
  if (isAtTop) return { key: 'approach.at_top', colour: 'greenInk' };
  if (!isFresh) return { key: 'approach.stale', colour: 'amberInk' };
  return isAccurate ? null : { key: 'approach.vague', colour: 'amberInk' };
}

/** Stays until today's climb of the peak is in the diary. */
function LogOffer({ peak }) {
  const { t } = useWording();
  const today = useToday();
  const logClimb = useLogClimb();
  const flexBasis = useTextWidth(110);
  const isLogged = useDiary(({ climbs }) => isRepeat(climbs, { peak_id: peak.id, climbed_on: today }));
  if (isLogged) return null;
  return (
    <View style={styles.row}>
      <AppText kind="small" style={[styles.words, { flexBasis }]}>
        {t(peak.summit_closed ? 'approach.offer_closed' : 'approach.offer')}
      </AppText>
      <Button
        testID="log-summit"
        kind="outline"
        label={t('approach.log_it')}
        onPress={() => logClimb(peak.id, { onSummit: true })}
      />
    </View>
  );
}

function Approach({ compact }) {
  const wording = useWording();
  const { t, localText, fullName, metres } = wording;
  const approach = useApproach();
  const flexBasis = useTextWidth(140);
  if (!approach) return null;
  const { peak, direction } = approach;
  const verdict = verdictOf(approach);
  const hint = localText(peak, 'summit_hint');

  return (
    <View testID="summit-approach" style={compact ? styles.compactCard : styles.card}>
      <View style={styles.row}>
        <SummitPointer approach={approach} size={compact ? 44 : 64} />
        <View style={[styles.words, { flexBasis }]}>
          <AppText kind="small" colour="muted">
            {t('approach.to_summit', { peak: hasNamesake(peak) ? fullName(peak) : localText(peak, 'name') })}
          </AppText>
          <AppText testID="summit-distance" kind={compact ? 'name' : 'title'} maxScale={1.6}>
            {distanceInWords(approach.metres, wording)}
            {direction && <AppText kind="strong" maxScale={1.6}>{` ${t(`bearing.${direction.point}`)}`}</AppText>}
          </AppText>
        </View>
      </View>
      {verdict && (
        <AppText aria-live="polite" kind="smallStrong" colour={verdict.colour}>
          {t(verdict.key)}
        </AppText>
      )}
      <AppText testID="summit-certainty" kind={compact ? 'tiny' : 'small'} colour="muted">
        {`${fixInWords(approach, wording)}\n${t('approach.summit_error', { distance: metres(SUMMIT_ERROR_M) })}`}
      </AppText>
      <AccessCaution testID="summit-caution" peak={peak} />
      {hint && <NoticeCard testID="summit-hint" icon={faMagnifyingGlassLocation} text={hint} />}
      {approach.offersLog && <LogOffer peak={peak} />}
    </View>
  );
}

/** Within 1 km of a summit: how far and which way it is, how sure that is, and the offer to log it. */
export function SummitApproachCard({ compact }) {
  return useApproachedPeak() ? <Approach compact={compact} /> : null;
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 8 },
  compactCard: { ...surfaces.row, gap: 4, paddingHorizontal: 10, paddingVertical: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  words: { flexGrow: 1, flexShrink: 1 },
});
