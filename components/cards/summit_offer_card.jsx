import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { isRepeat } from '../../rules/diary.js';
import { useDiary, useLogClimb } from '../../state/diary_hooks';
import { useSummitHere } from '../../state/position_hooks';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { NoticeCard } from './notice_card';

function Offer({ peak }) {
  const { t, fullName } = useWording();
  const today = useToday();
  const logClimb = useLogClimb();
  const isLogged = useDiary(({ climbs }) => isRepeat(climbs, { peak_id: peak.id, climbed_on: today }));
  if (isLogged) return null;
  const action = { label: t('location.log_it'), testID: 'log-summit', onPress: () => logClimb(peak.id) };
  return (
    <NoticeCard tone="good" icon={faFlag} text={t('location.at_summit', { peak: fullName(peak) })} action={action} />
  );
}

/** Offers to log the summit that the hiker stands on, until today's climb of it is in the diary. */
export function SummitOfferCard() {
  const peak = useSummitHere();
  return peak ? <Offer peak={peak} /> : null;
}
