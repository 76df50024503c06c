import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/button';
import { Icon } from '../controls/icon';
import { AppText } from '../controls/app_text';
import { useTextWidth } from '../hooks/use_text_width';
import { colours } from '../theme';

/** The width of "Местоположението". */
const LONG_WORD = 130;

const TONES = {
  info: { icon: faCircleInfo, ink: 'navy', backgroundColor: colours.sky, borderColor: colours.teal },
  caution: {
    icon: faTriangleExclamation,
    ink: 'amberInk',
    backgroundColor: colours.paleAmber,
    borderColor: colours.amber,
  },
  good: { icon: faCircleInfo, ink: 'greenInk', backgroundColor: colours.paleGreen, borderColor: colours.green },
};

/** A short message, with at most one `action`: `{ label, onPress, testID }`. */
export function NoticeCard({ text, detail, tone = 'info', icon, action, testID }) {
  const { icon: usualIcon, ink, ...paint } = TONES[tone];
  const flexBasis = useTextWidth(LONG_WORD + 30);
  const longWordWidth = useTextWidth(LONG_WORD);
  return (
    <View testID={testID} style={[styles.card, paint]}>
      <View style={[styles.message, { flexBasis }]}>
        <Icon shape={icon ?? usualIcon} size={20} colour={ink} />
        <View style={[styles.lines, { flexBasis: longWordWidth }]}>
          <AppText kind="small">{text}</AppText>
          {detail && (
            <AppText kind="tiny" colour="muted">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button kind="link" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: 10,
    paddingHorizontal: 10,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    // With large text in a narrow card, the icon goes above the words so that none is cut.
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 9,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
  action: { maxWidth: '100%' },
});
