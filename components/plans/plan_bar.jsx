import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { weekendDays } from '../../rules/plans.js';
import { dayName, nearness, shortDate, weekdayName } from '../../state/core/plan_wording.js';
import { useDiary, useSession } from '../../state/diary_hooks';
import { openSheet } from '../../state/overlays';
import { useChangePlans } from '../../state/plan_hooks';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { colours, surfaces } from '../theme';
import { PlanDaySheet } from './plan_day_sheet';

function Segment({ icon, over, label, isOn, ...rest }) {
  const ink = isOn ? 'white' : 'navy';
  return (
    <Tappable aria-label={label} style={[styles.segment, isOn && styles.on]} {...rest}>
      {icon ? (
        <Icon shape={icon} size={15} colour={ink} />
      ) : (
        <AppText kind="tiny" colour={ink} centred>
          {over}
        </AppText>
      )}
      <AppText kind="smallStrong" colour={ink} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

/** The weekend's two days and any other. A second tap on the chosen one of the two gives null. */
function DaySegments({ day, onChoose, testID }) {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const weekend = weekendDays(today);
  const isOther = Boolean(day) && !weekend.some((option) => option.day === day);
  const spoken = (chosen) => t('plans.plan_for', { day: dayName(chosen, today, wording) });
  return (
    <>
      {weekend.map((option) => (
        <Segment
          key={option.name}
          testID={`${testID}-${option.name}`}
          role="checkbox"
          aria-checked={option.day === day}
          aria-label={spoken(option.day)}
          isOn={option.day === day}
          over={nearness(option.day, today, wording) ?? shortDate(option.day, wording)}
          label={weekdayName(option.day, wording)}
          onPress={() => onChoose(option.day === day ? null : option.day)}
        />
      ))}
      <Segment
        testID={`${testID}-other-day`}
        aria-label={isOther ? t('plans.change_day_of', { day: dayName(day, today, wording) }) : t('plans.other_day')}
        isOn={isOther}
        icon={faCalendarDays}
        label={isOther ? shortDate(day, wording) : t('plans.other_day')}
        onPress={() => openSheet('content', { Content: PlanDaySheet, day, onChoose })}
      />
    </>
  );
}

/** Gives a day to peaks that have none. */
export function DayBar({ onChoose }) {
  return (
    <View style={styles.bar}>
      <DaySegments testID="undated" onChoose={onChoose} />
    </View>
  );
}

/** Plans a peak in one tap, with a day or without. A guest signs in first. */
export function PlanBar({ peak }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const isGuest = !useSession();
  const changePlans = useChangePlans();
  const plan = useDiary(({ plans }) => plans.find(({ id }) => id === peak.id));

  function planFor(day) {
    if (isGuest) navigation.navigate('SignIn', { plan: peak.id, ...(day && { day }) });
    else changePlans((diary) => diary.planPeaks([peak.id], day));
  }

  return (
    <View testID="plan-bar" style={styles.bar}>
      <Segment
        testID="plan-toggle"
        role="checkbox"
        aria-checked={Boolean(plan)}
        isOn={Boolean(plan)}
        icon={plan ? faCheck : faBookmark}
        label={t(plan ? 'plans.planned' : 'plans.plan')}
        onPress={() => (plan ? changePlans((diary) => diary.unplanPeaks([peak.id])) : planFor())}
      />
      <DaySegments testID="plan" day={plan?.planned_on} onChoose={planFor} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The ground shows through the gaps as rules, also when large text wraps the bar.
  bar: { ...surfaces.row, flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colours.teal },
  segment: {
    flexGrow: 1,
    minWidth: '23%',
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    backgroundColor: colours.white,
  },
  on: { backgroundColor: colours.navy },
});
