import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faMedal } from '@fortawesome/free-solid-svg-icons/faMedal';
import { faMountainSun } from '@fortawesome/free-solid-svg-icons/faMountainSun';
import { faPersonHiking } from '@fortawesome/free-solid-svg-icons/faPersonHiking';
import { StyleSheet, View } from 'react-native';
import { achievementProgress } from '../../rules/achievements.js';
import { localDay } from '../../rules/days.js';
import { useClimbed, useDiary } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { Icon } from '../controls/icon';
import { AppText } from '../controls/app_text';
import { colours } from '../theme';
import { tileShape } from './tile_card';

const EMBLEMS = { first: faFlag, count: faMedal, range: faMountainSun, difficulty: faPersonHiking, all: faCrown };

export function BadgeCard({ achievement }) {
  const { t, localText, day } = useWording();
  const unlock = useDiary((diary) => diary.unlocks.get(achievement.id));
  const { done, needed } = achievementProgress(achievement, useClimbed());
  return (
    <View accessible testID={`badge-${achievement.id}`} style={[styles.tile, !unlock && styles.locked]}>
      <View style={[styles.disc, unlock && styles.golden]}>
        <Icon shape={EMBLEMS[achievement.kind]} size={38} colour={unlock ? 'ink' : 'rock'} />
      </View>
      <AppText kind="name" colour={unlock ? 'ink' : 'muted'} centred style={styles.line}>
        {localText(achievement, 'title')}
      </AppText>
      <AppText kind="small" colour={unlock ? 'greenInk' : 'muted'} centred style={styles.line}>
        {unlock ? day(localDay(unlock.unlocked_at)) : t('badges.progress', { done, count: needed })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...tileShape, gap: 6, paddingHorizontal: 8 },
  locked: { backgroundColor: colours.ground, borderColor: colours.paleRock },
  disc: { padding: 13, borderRadius: 32, backgroundColor: colours.rule },
  golden: { backgroundColor: colours.amber },
  line: { maxWidth: '100%' },
});
