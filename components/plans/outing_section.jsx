import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { StyleSheet, View } from 'react-native';
import { shareText } from '../../device/sharing';
import { mountainOf } from '../../rules/catalogue.js';
import { hasPassed, movedUp, stopsOf } from '../../rules/plans.js';
import { legWords, outingText, startLines } from '../../state/core/outing_texts.js';
import { capitalised, dayName, nearness } from '../../state/core/plan_wording.js';
import { openSheet, showToast } from '../../state/overlays';
import { useChangePlans } from '../../state/plan_hooks';
import { useWording } from '../../state/use_wording';
import { AccessCaution } from '../cards/access_caution';
import { DifficultyBadge } from '../cards/difficulty_badge';
import { AppText } from '../controls/app_text';
import { IconButton } from '../controls/button';
import { Tappable } from '../controls/tappable';
import { CARD_NAME_SCALE, colours, PINNED_SCALE } from '../theme';
import { PassedDayCard } from './passed_day_card';
import { DayBar } from './plan_bar';
import { PlanDaySheet } from './plan_day_sheet';
import { StopMark } from './stop_mark';

function Heading({ title, line, children }) {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText role="heading" aria-level={3} kind="strong" maxScale={PINNED_SCALE}>
          {title}
        </AppText>
        <AppText kind="tiny" colour="muted" maxScale={PINNED_SCALE}>
          {line}
        </AppText>
      </View>
      {children}
    </View>
  );
}

function DayHeading({ outing, today, onChangeDay }) {
  const wording = useWording();
  const { t } = wording;
  const name = dayName(outing.day, today, wording);
  const line = [t('diary.peaks', { count: outing.peaks.length }), nearness(outing.day, today, wording)];
  const send = () =>
    shareText(outingText(outing, wording)).then(
      (outcome) => outcome === 'copied' && showToast(t('plans.copied')),
      () => showToast(t('plans.not_sent')),
    );
  return (
    <Heading title={capitalised(name)} line={line.filter(Boolean).join(' · ')}>
      <IconButton
        testID="move-day"
        label={t('plans.change_day_of', { day: name })}
        icon={faCalendarDays}
        onPress={() => openSheet('content', { Content: PlanDaySheet, day: outing.day, onChoose: onChangeDay })}
      />
      <IconButton testID="send-day" label={t('plans.send', { day: name })} icon={faPaperPlane} onPress={send} />
    </Heading>
  );
}

/** Both stay in place at the ends of the day, so that a row's buttons never shift. */
function OrderButtons({ peak, index, count, onMoveUp }) {
  const { t, fullName } = useWording();
  const values = { peak: fullName(peak) };
  return (
    <View>
      <IconButton
        testID={`plan-up-${peak.id}`}
        label={t('plans.earlier', values)}
        icon={faArrowUp}
        disabled={index === 0}
        onPress={() => onMoveUp(index)}
      />
      <IconButton
        testID={`plan-down-${peak.id}`}
        label={t('plans.later', values)}
        icon={faArrowDown}
        disabled={index === count - 1}
        onPress={() => onMoveUp(index + 1)}
      />
    </View>
  );
}

function StopRow({ stop, onChoose, children }) {
  const wording = useWording();
  const { localText, metres, language } = wording;
  const { peak } = stop;
  return (
    <View style={styles.stop}>
      {stop.previous && (
        <AppText testID={`plan-leg-${peak.id}`} kind="small" colour="navy" style={styles.leg}>
          {legWords(stop, wording)}
        </AppText>
      )}
      <View style={styles.row}>
        <Tappable testID={`plan-row-${peak.id}`} onPress={() => onChoose(peak)} style={styles.peak}>
          <StopMark number={stop.number} />
          <View style={styles.words}>
            <View style={styles.name}>
              <AppText kind="name" maxScale={CARD_NAME_SCALE} style={styles.shrinking}>
                {localText(peak, 'name')}
              </AppText>
              <DifficultyBadge difficulty={peak.difficulty} />
            </View>
            <AppText kind="small" colour="muted" maxScale={CARD_NAME_SCALE}>
              {[mountainOf(peak, language), metres(peak.elevation_m)].filter(Boolean).join(' · ')}
            </AppText>
            <AppText kind="small" maxScale={CARD_NAME_SCALE}>
              {startLines(peak, wording)[0]}
            </AppText>
          </View>
        </Tappable>
        {children}
      </View>
      <AccessCaution testID={`plan-caution-${peak.id}`} peak={peak} />
    </View>
  );
}

/** One day of the plan, or the peaks that have no day. */
export function OutingSection({ outing, today, onChoose }) {
  const { t } = useWording();
  const changePlans = useChangePlans();
  const ids = outing.peaks.map(({ id }) => id);
  const count = ids.length;
  const changeDay = (day) => day !== outing.day && changePlans((diary) => diary.planPeaks(ids, day));
  const moveUp = (index) => changePlans((diary) => diary.orderPlans(movedUp(ids, index)));
  return (
    <View testID={`outing-${outing.day ?? 'undated'}`} style={styles.section}>
      {outing.day ? (
        <DayHeading outing={outing} today={today} onChangeDay={changeDay} />
      ) : (
        <>
          <Heading title={t('plans.undated')} line={t('plans.give_day', { count })} />
          <DayBar onChoose={changeDay} />
        </>
      )}
      {hasPassed(outing, today) && <PassedDayCard bare outing={outing} today={today} />}
      {stopsOf(outing).map((stop, index) => (
        <StopRow key={stop.peak.id} stop={stop} onChoose={onChoose}>
          {outing.day && count > 1 && <OrderButtons peak={stop.peak} index={index} count={count} onMoveUp={moveUp} />}
        </StopRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  heading: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    borderRadius: 10,
    backgroundColor: colours.sky,
  },
  words: { flex: 1, gap: 1 },
  stop: { gap: 4 },
  leg: {
    marginLeft: 14,
    paddingLeft: 22,
    paddingVertical: 3,
    borderLeftWidth: 2,
    borderColor: colours.teal,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  peak: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 8, paddingVertical: 4 },
  name: { minHeight: 28, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  shrinking: { flexShrink: 1 },
});
