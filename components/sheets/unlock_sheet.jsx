import { View } from 'react-native';
import { findAchievement } from '../../rules/achievements.js';
import { closeOverlays } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { BadgeCard } from '../cards/badge_card';
import { TileGrid } from '../cards/tile_card';
import { Button } from '../controls/button';
import { Sheet, sheetFooter, SheetScroll } from './sheet';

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
      <View style={sheetFooter}>
        <Button testID="unlock-close" label={t('common.continue')} onPress={closeOverlays} />
      </View>
    </Sheet>
  );
}
