import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';
import { closeOverlays } from '../../state/overlays';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { AppText } from '../controls/app_text';
import { colours } from '../theme';
import { Sheet, SheetScroll } from './sheet';

/** Each option is `{ value, label }`; one with a `whyNot` is disabled and shows it. */
export function OptionsSheet({ title, options, value, onChoose }) {
  function choose(option) {
    closeOverlays();
    onChoose(option.value);
  }

  return (
    <Sheet title={title} onClose={closeOverlays}>
      <SheetScroll role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Tappable
            key={option.value}
            testID={`option-${option.value}`}
            role="radio"
            aria-checked={option.value === value}
            disabled={Boolean(option.whyNot)}
            onPress={() => choose(option)}
            style={styles.option}
          >
            <View style={styles.label}>
              <AppText kind={option.value === value ? 'strong' : 'body'}>{option.label}</AppText>
              {option.whyNot && <AppText kind="small">{option.whyNot}</AppText>}
            </View>
            {option.value === value && <Icon shape={faCheck} size={18} colour="navy" />}
          </Tappable>
        ))}
      </SheetScroll>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colours.rule },
  label: { flex: 1, paddingVertical: 6 },
});
