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
  const damaged = useDiary((diary) => diary.damagedCount);
  const unknown = useDiary((diary) => diary.unknownCount);
  const failure = useSyncFailure();
  const retry = { label: t('common.retry'), onPress: account.sync };

  if (unreadable === 'newer_format') return <NoticeCard tone="caution" text={t('account.newer_format')} />;
  if (unreadable) return <NoticeCard tone="caution" text={t('notices.unreadable')} action={retry} />;
  if (failure === 'storage') return <NoticeCard tone="caution" text={t('notices.no_room')} action={retry} />;
  if (failure === 'fault') return <NoticeCard tone="caution" text={t('notices.fault')} action={retry} />;
  if (restoring) {
    const text = t(failure ? 'notices.restore_waiting' : 'notices.restoring');
    return <NoticeCard testID="restoring" icon={faCloudArrowDown} text={text} action={failure && retry} />;
  }
  if (damaged > 0) return <NoticeCard tone="caution" text={t('notices.damaged', { count: damaged })} />;
  return unknown > 0 && <NoticeCard text={t('notices.unknown', { count: unknown })} />;
}
