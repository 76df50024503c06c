import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { TOUCH } from '../theme';
import { IconButton } from './button';
import { TextBox } from './field';
import { Icon } from './icon';

export function SearchBox({ label, value, onChangeText, ...rest }) {
  const { t } = useWording();
  const purpose = label ?? t('peaks.search');
  return (
    <View style={styles.box}>
      <TextBox
        aria-label={purpose}
        placeholder={purpose}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...rest}
      />
      <View style={styles.glass}>
        <Icon shape={faMagnifyingGlass} size={18} colour="muted" />
      </View>
      {value !== '' && (
        <IconButton
          label={t('peaks.clear_search')}
          icon={faXmark}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: 38, paddingRight: TOUCH },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
