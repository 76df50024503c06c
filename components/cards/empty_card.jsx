import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/button';
import { Words } from '../controls/words';
import { surfaces } from '../theme';

/** Says why there is nothing here, and offers what to do next. */
export function EmptyCard({ text, action }) {
  return (
    <View style={styles.card}>
      <Words kind="paragraph" centred>
        {text}
      </Words>
      {action && <Button kind="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 12 },
});
