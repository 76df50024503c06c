import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { locationSettings } from '../../device/location_settings';
import { isApproximate } from '../../rules/distance.js';
import { useFix, usePosition } from '../../state/position_hooks';
import { position } from '../../state/services';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { NoticeCard } from '../cards/notice_card';

/** Plain words, and a way out, for every state of the position but a good fix. */
export function LocationNotice() {
  const { t, km, moment } = useWording();
  const status = usePosition((state) => state.status);
  const fix = useFix();
  const today = useToday();
  const ask = (label) => ({ label: t(label), onPress: position.ask, testID: 'location-ask' });
  const settings = (open) =>
    locationSettings && { label: t('location.settings'), onPress: locationSettings[open], testID: 'location-settings' };
  const oldFixAt = usePosition((state) => state.status !== 'live' && state.latestFix?.at);
  const oldFix = oldFixAt ? t('location.old_fix', { time: moment(oldFixAt, today) }) : null;

  const notices = {
    not_asked: () => ({ action: ask('location.allow') }),
    denied: () => ({
      tone: 'caution',
      action: settings('openPermission'),
      detail: !locationSettings && t('location.browser_hint'),
    }),
    services_off: () => ({ tone: 'caution', action: settings('openServices') }),
    searching: () => ({ detail: oldFix }),
    timed_out: () => ({ tone: 'caution', detail: oldFix, action: ask('common.retry') }),
    live: () =>
      isApproximate(fix) && {
        text: t('location.approximate', { distance: km(fix.accuracy / 1000) }),
        detail: t('location.precise_hint'),
        action: settings('openPermission'),
      },
  };
  const notice = notices[status]();
  if (!notice) return null;
  return (
    <NoticeCard
      testID="location-notice"
      icon={faLocationCrosshairs}
      text={notice.text ?? t(`location.${status}`)}
      {...notice}
    />
  );
}
