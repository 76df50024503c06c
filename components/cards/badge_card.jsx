import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faMountainSun } from '@fortawesome/free-solid-svg-icons/faMountainSun';
import { faPersonHiking } from '@fortawesome/free-solid-svg-icons/faPersonHiking';
import { StyleSheet, View } from 'react-native';
import { achievementProgress } from '../../rules/achievements.js';
import { localDay } from '../../rules/days.js';
import { useClimbed, useDiary, useDiaryIsPartial } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { Icon } from '../controls/icon';
import { AppText } from '../controls/app_text';
import { Medal } from '../pictures/medal';
import { colours } from '../theme';
import { tileShape } from './tile_card';

const EMBLEMS = { first: faFlag, range: faMountainSun, difficulty: faPersonHiking, all: faCrown };

function Emblem({ achievement, isWon }) {
  if (achievement.kind === 'count') return <Medal count={achievement.threshold} isWon={isWon} />;
  return (
    <View style={[styles.disc, isWon && styles.golden]}>
      <Icon shape={EMBLEMS[achievement.kind]} size={38} colour={isWon ? 'ink' : 'rock'} />
    </View>
  );
}

export function BadgeCard({ achievement }) {
  const { t, localText, day } = useWording();
  const unlock = useDiary((diary) => diary.unlocks.get(achievement.id));
  const { done, needed } = achievementProgress(achievement, useClimbed());
  const progress = useDiaryIsPartial() ? t('diary.not_known') : t('badges.progress', { done, count: needed });
  return (
    <View accessible testID={`badge-${achievement.id}`} style={[styles.tile, !unlock && styles.locked]}>
      <Emblem achievement={achievement} isWon={Boolean(unlock)} />
      <AppText kind="name" colour={unlock ? 'ink' : 'muted'} centred style={styles.line}>
        {localText(achievement, 'title')}
      </AppText>
      <AppText kind="small" colour="muted" centred style={[styles.line, styles.how]}>
        {t(`badges.how_${achievement.kind}`, { count: needed })}
      </AppText>
      <AppText kind="smallStrong" colour={unlock ? 'greenInk' : 'muted'} centred style={styles.line}>
        {unlock ? day(localDay(unlock.unlocked_at)) : progress}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...tileShape, gap: 4, paddingHorizontal: 8 },
  locked: { backgroundColor: colours.ground, borderColor: colours.paleRock },
  disc: { padding: 13, borderRadius: 32, backgroundColor: colours.rule },
  golden: { backgroundColor: colours.amber },
  line: { maxWidth: '100%' },
  // Takes the slack, so that neighbours' emblems and last lines stay level.
  how: { flexGrow: 1 },
});
