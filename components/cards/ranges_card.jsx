import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { showOnly } from '../../state/peak_filters';
import { useWording } from '../../state/use_wording';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { AppText } from '../controls/app_text';
import { colours, surfaces } from '../theme';

/** A bar leads to what is left of its range or, once that is finished, to all of its peaks. */
export function RangesCard({ ranges }) {
  const { localText } = useWording();
  const navigation = useNavigation();
  function open(range, isFinished) {
    showOnly({ range: range.id, status: isFinished ? null : 'unclimbed' });
    navigation.navigate('Peaks');
  }
  return (
    <View style={styles.card}>
      {ranges.map(({ range, done, total }) => (
        <Tappable
          key={range.id}
          testID={`range-${range.id}`}
          onPress={() => open(range, done === total)}
          style={styles.range}
        >
          <View style={styles.line}>
            <AppText style={styles.name}>{localText(range, 'name')}</AppText>
            <AppText kind="smallStrong">{`${done}/${total}`}</AppText>
            {done === total ? (
              <Icon shape={faCircleCheck} colour="green" />
            ) : (
              <Icon shape={faChevronRight} colour="muted" />
            )}
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(done / total) * 100}%` }]} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, paddingVertical: 10 },
  range: { justifyContent: 'center', gap: 5, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  track: { height: 6, borderRadius: 3, backgroundColor: colours.rule, overflow: 'hidden' },
  bar: { height: 6, borderRadius: 3, backgroundColor: colours.green },
});
