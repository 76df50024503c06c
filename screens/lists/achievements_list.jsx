import { BadgeCard } from '../../components/cards/badge_card';
import { TileGrid } from '../../components/cards/tile_card';
import { RuledHeading } from '../../components/layout/headings';
import { Page } from '../../components/layout/page';
import { ACHIEVEMENTS } from '../../rules/achievements.js';
import { useDiary } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';

export function AchievementsList() {
  const { t } = useWording();
  const done = useDiary((diary) => diary.unlocks.size);
  return (
    <Page>
      <RuledHeading title={t('badges.count', { done, total: ACHIEVEMENTS.length })} line={t('badges.kept')} />
      <TileGrid>
        {ACHIEVEMENTS.map((achievement) => (
          <BadgeCard key={achievement.id} achievement={achievement} />
        ))}
      </TileGrid>
    </Page>
  );
}
