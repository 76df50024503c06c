import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { Words } from '../controls/words';
import { StatusMark } from '../pictures/status_mark';

export function ClimbedMark() {
  const { t } = useWording();
  return (
    <View style={styles.mark}>
      <StatusMark climbed />
      <Words kind="strong" colour="greenInk">
        {t('peak.climbed')}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
