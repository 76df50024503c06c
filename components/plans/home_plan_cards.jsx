import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { hasPassed, outingsOf, stopsOf } from '../../rules/plans.js';
import { capitalised, dayName, nearness } from '../../state/core/plan_wording.js';
import { useDiary } from '../../state/diary_hooks';
import { usePlans } from '../../state/plan_hooks';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { AccessCaution } from '../cards/access_caution';
import { AppText } from '../controls/app_text';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { SectionHeading } from '../layout/headings';
import { CARD_NAME_SCALE, surfaces } from '../theme';
import { PassedDayCard } from './passed_day_card';
import { StopMark } from './stop_mark';

// Most hikers have none, and then Home need not watch the clock.
const useHasPlannedDay = () => useDiary(({ plans }) => Boolean(plans[0]?.planned_on));

function Stop({ stop: { peak, number } }) {
  const { fullName, metres } = useWording();
  return (
    <>
      <View style={styles.line}>
        <StopMark number={number} />
        <AppText maxScale={CARD_NAME_SCALE} style={styles.words}>
          {fullName(peak)}
        </AppText>
        <AppText kind="small" colour="muted" maxScale={1.3}>
          {metres(peak.elevation_m)}
        </AppText>
      </View>
      <AccessCaution testID={`next-outing-caution-${peak.id}`} peak={peak} />
    </>
  );
}

function NextOuting() {
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const today = useToday();
  const outing = outingsOf(usePlans()).find(({ day }) => day !== null && day >= today);
  if (!outing) return null;
  const when = nearness(outing.day, today, wording);
  return (
    <>
      <SectionHeading>{when ? t('plans.planned_for', { when }) : t('plans.next')}</SectionHeading>
      <Tappable
        testID="next-outing"
        onPress={() => navigation.navigate('Map', { day: outing.day })}
        style={styles.card}
      >
        <View style={styles.line}>
          <AppText kind="name" maxScale={CARD_NAME_SCALE} style={styles.words}>
            {capitalised(dayName(outing.day, today, wording))}
          </AppText>
          <Icon shape={faChevronRight} colour="navy" />
        </View>
        {stopsOf(outing).map((stop) => (
          <Stop key={stop.peak.id} stop={stop} />
        ))}
      </Tappable>
    </>
  );
}

function EarliestPassedDay() {
  const today = useToday();
  const [outing] = outingsOf(usePlans());
  return outing && hasPassed(outing, today) && <PassedDayCard outing={outing} today={today} />;
}

/** The next planned day, today included, with its access rules. It opens on the map. */
export function NextOutingCard() {
  return useHasPlannedDay() && <NextOuting />;
}

/** Asks about the days that have passed, one at a time. */
export function PassedDayQuestion() {
  return useHasPlannedDay() && <EarliestPassedDay />;
}

const styles = StyleSheet.create({
  card: { ...surfaces.row, gap: 6, padding: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
});
