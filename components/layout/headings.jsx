import { StyleSheet, View } from 'react-native';
import { Words } from '../controls/words';
import { colours } from '../theme';

export function RuledHeading({ title, line }) {
  return (
    <View style={styles.ruled}>
      <Words role="heading" kind="title" centred>
        {title}
      </Words>
      <View style={styles.rule} />
      {line && (
        <Words kind="small" colour="muted" centred>
          {line}
        </Words>
      )}
    </View>
  );
}

export function SectionHeading({ children, style }) {
  return (
    <Words role="heading" aria-level={2} kind="smallStrong" colour="muted" style={[styles.section, style]}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({
  ruled: { gap: 5 },
  rule: { height: 1, marginHorizontal: 26, backgroundColor: colours.ink },
  section: { marginTop: 6 },
});
