import { StyleSheet } from 'react-native';
import { AppText } from '../controls/app_text';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';

/** An icon over a small label, beside the title of the map's sheet. */
export function HeaderButton({ icon, label, ...rest }) {
  return (
    <Tappable aria-label={label} style={styles.button} {...rest}>
      <Icon shape={icon} size={20} colour="navy" />
      <AppText kind="tinyStrong" colour="navy" maxScale={1.15}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: 4 },
});
