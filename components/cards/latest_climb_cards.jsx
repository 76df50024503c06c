import { useShallow } from 'zustand/react/shallow';
import { useDiary } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { SectionHeading } from '../layout/headings';
import { ClimbCard } from './climb_card';

export function LatestClimbCards() {
  const { t } = useWording();
  const latest = useDiary(useShallow((diary) => diary.climbs.slice(0, 3)));
  if (latest.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('home.latest')}</SectionHeading>
      {latest.map((climb) => (
        <ClimbCard key={climb.id} testID="latest-climb" climb={climb} />
      ))}
    </>
  );
}
