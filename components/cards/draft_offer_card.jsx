import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useShallow } from 'zustand/react/shallow';
import { findPeak } from '../../rules/catalogue.js';
import { waitingDrafts } from '../../rules/drafts.js';
import { useDiary } from '../../state/diary_hooks';
import { openSheet, useOverlays } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { NoticeCard } from './notice_card';

function latestDraft(diary) {
  const [latest, ...others] = waitingDrafts(diary);
  if (!latest) return null;
  const { peakId, climbId, draft } = latest;
  const peak = findPeak(peakId ?? draft.changes.peak_id ?? diary.rows.get(climbId).peak_id);
  return peak ? { peakId, climbId, peak, others: others.length } : null;
}

function Offer() {
  const { t, fullName } = useWording();
  const latest = useDiary(useShallow(latestDraft));
  if (!latest) return null;
  const { peakId, climbId, peak, others } = latest;
  return (
    <NoticeCard
      testID="draft-offer"
      icon={faPen}
      text={t(climbId ? 'climb.draft_edit' : 'climb.draft_new', { peak: fullName(peak) })}
      detail={others > 0 && t('climb.more_drafts', { count: others })}
      action={{
        testID: 'draft-continue',
        label: t('common.continue'),
        onPress: () => openSheet('climb', { peakId, climbId }),
      }}
    />
  );
}

/** Offers the latest climb that was left unsaved. What is being typed right now has not been left. */
export function DraftOfferCard() {
  return useOverlays(({ sheet }) => sheet?.kind === 'climb') ? null : <Offer />;
}
