import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/button';
import { AppText } from '../controls/app_text';
import { surfaces } from '../theme';

/** Says why there is nothing here, and offers what to do next. */
export function EmptyCard({ text, action }) {
  return (
    <View style={styles.card}>
      <AppText kind="paragraph" centred>
        {text}
      </AppText>
      {action && <Button kind="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.tile, gap: 12 },
});
