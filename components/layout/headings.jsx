import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app_text';
import { colours } from '../theme';

export function RuledHeading({ title, line }) {
  return (
    <View style={styles.ruled}>
      <AppText role="heading" kind="title" centred>
        {title}
      </AppText>
      <View style={styles.rule} />
      {line && (
        <AppText kind="small" colour="muted" centred>
          {line}
        </AppText>
      )}
    </View>
  );
}

export function SectionHeading({ children, style }) {
  return (
    <AppText role="heading" aria-level={2} kind="smallStrong" colour="muted" style={[styles.section, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ruled: { gap: 5 },
  rule: { height: 1, marginHorizontal: 26, backgroundColor: colours.ink },
  section: { marginTop: 6 },
});
