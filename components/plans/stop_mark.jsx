import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app_text';
import { Icon } from '../controls/icon';
import { colours } from '../theme';

/** The diamond that marks a planned peak on the map, with its number in the day if it has one. */
export function StopMark({ number }) {
  return (
    <View style={styles.box}>
      <View style={styles.diamond} />
      <View>
        {number ? (
          <AppText kind="smallStrong" colour="white" maxScale={1}>
            {number}
          </AppText>
        ) : (
          <Icon shape={faBookmark} size={12} colour="white" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center' },
  diamond: {
    position: 'absolute',
    width: 22,
    height: 22,
    borderRadius: 3,
    backgroundColor: colours.navy,
    transform: [{ rotate: '45deg' }],
  },
});
