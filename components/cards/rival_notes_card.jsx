import { StyleSheet, View } from 'react-native';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { colours } from '../theme';

/** Notes that lost to a later text from another phone, whole, with what can be done about them. */
export function RivalNotesCard({ rival, today, onChoose }) {
  const { t, moment } = useWording();
  const button = (choice) => (
    <Button testID={`rival-${choice}`} kind="outline" label={t(`rival.${choice}`)} onPress={() => onChoose(choice)} />
  );
  return (
    <View testID="rival-notes" style={styles.card}>
      <View>
        <AppText role="heading" aria-level={3} kind="smallStrong" colour="amberInk">
          {t('rival.title')}
        </AppText>
        <AppText kind="tiny" colour="amberInk">
          {t('rival.written', { moment: moment(Date.parse(rival.at), today) })}
        </AppText>
      </View>
      <AppText selectable>{rival.text}</AppText>
      <ButtonRow>
        {button('join')}
        {button('keep')}
        {button('drop')}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 10,
    borderWidth: 1,
    borderRadius: 10,
    borderColor: colours.amber,
    backgroundColor: colours.paleAmber,
  },
});
