import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../controls/icon';
import { colours } from '../theme';

export function TickBox({ isTicked }) {
  return (
    <View style={[styles.box, isTicked && styles.ticked]}>
      {isTicked && <Icon shape={faCheck} size={16} colour="white" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colours.rock,
  },
  ticked: { borderColor: colours.greenInk, backgroundColor: colours.greenInk },
});
