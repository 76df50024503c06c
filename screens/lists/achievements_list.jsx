import { BadgeCard } from '../../components/cards/badge_card';
import { DiaryNoticeCard } from '../../components/cards/diary_notice_card';
import { TileGrid } from '../../components/cards/tile_card';
import { RuledHeading } from '../../components/layout/headings';
import { Page } from '../../components/layout/page';
import { ACHIEVEMENTS } from '../../rules/achievements.js';
import { useDiary, useDiaryIsPartial } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';

export function AchievementsList() {
  const { t } = useWording();
  const done = useDiary((diary) => diary.unlocks.size);
  const count = useDiaryIsPartial() ? t('diary.not_known') : t('badges.count', { done, total: ACHIEVEMENTS.length });
  return (
    <Page>
      <RuledHeading title={count} line={t('badges.kept')} />
      <DiaryNoticeCard />
      <TileGrid>
        {ACHIEVEMENTS.map((achievement) => (
          <BadgeCard key={achievement.id} achievement={achievement} />
        ))}
      </TileGrid>
    </Page>
  );
}
