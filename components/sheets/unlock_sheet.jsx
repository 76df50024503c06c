import { useLayoutEffect } from 'react';
import { findAchievement } from '../../rules/achievements.js';
import { useDiary, useSession } from '../../state/diary_hooks';
import { closeOverlays, openSheet, useOverlays } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { BadgeCard } from '../cards/badge_card';
import { TileGrid } from '../cards/tile_card';
import { Button } from '../controls/button';
import { Sheet, SheetFooter, SheetScroll } from './sheet';

/** Opens the sheet below for the badges that a save has earned, as soon as nothing else is open. */
export function UnlockOpener() {
  const session = useSession();
  const ids = useDiary((diary) => diary.unseenBadges);
  const isCovered = useOverlays(({ sheet, dialog }) => Boolean(sheet || dialog));
  // A layout effect, so that no frame shows the bare screen between the form and the badges.
  useLayoutEffect(() => {
    if (ids.length === 0 || isCovered) return;
    openSheet('unlock', { ids });
    session.diary.markBadgesSeen(ids);
  }, [ids, isCovered, session]);
  return null;
}

export function UnlockSheet({ ids }) {
  const { t } = useWording();
  return (
    <Sheet title={t('badges.unlocked', { count: ids.length })} onClose={closeOverlays}>
      <SheetScroll>
        <TileGrid>
          {ids.map((id) => (
            <BadgeCard key={id} achievement={findAchievement(id)} />
          ))}
        </TileGrid>
      </SheetScroll>
      <SheetFooter>
        <Button testID="unlock-close" label={t('common.continue')} onPress={closeOverlays} />
      </SheetFooter>
    </Sheet>
  );
}
