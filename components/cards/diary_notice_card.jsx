import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useDiary, useSyncFailure } from '../../state/diary_hooks';
import { account } from '../../state/services';
import { useWording } from '../../state/use_wording';
import { NoticeCard } from './notice_card';

/** Says so whenever the diary on screen may not be the whole diary. */
export function DiaryNoticeCard() {
  const { t } = useWording();
  const unreadable = useDiary((diary) => diary.unreadable);
  const restoring = useDiary((diary) => diary.restoring);
  const damaged = useDiary((diary) => diary.damagedIds.length);
  const failure = useSyncFailure();
  const retry = { label: t('common.retry'), onPress: account.sync };

  if (unreadable) return <NoticeCard tone="caution" text={t('notices.unreadable')} action={retry} />;
  if (failure === 'storage') return <NoticeCard tone="caution" text={t('notices.no_room')} action={retry} />;
  if (restoring) {
    const text = t(failure ? 'notices.restore_waiting' : 'notices.restoring');
    return <NoticeCard testID="restoring" icon={faCloudArrowDown} text={text} action={failure && retry} />;
  }
  return damaged > 0 && <NoticeCard tone="caution" text={t('notices.damaged', { count: damaged })} />;
}
