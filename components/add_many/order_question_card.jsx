import { StyleSheet, View } from 'react-native';
import { useFormState } from '../../state/add_many_hooks';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { ChipChoice } from '../controls/chip';
import { colours, surfaces } from '../theme';

/** Asks once, by one date's two `readings`, whether the list puts the day or the month first. */
export function OrderQuestionCard({ form, readings }) {
  const { t, climbDate } = useWording();
  const order = useFormState(form, (state) => state.order);
  const question = t('many.which_order', { text: readings.text });
  const options = ['day_first', 'month_first'].map((value) => ({
    value,
    label: climbDate(readings[value]),
    testID: `many-${value.replace('_', '-')}`,
  }));
  return (
    <View testID="many-order" style={[styles.card, !order && styles.unanswered]}>
      <AppText kind="strong">{question}</AppText>
      <AppText kind="small">{t('many.order_applies')}</AppText>
      <ChipChoice label={question} options={options} value={order} onChoose={form.chooseOrder} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.row, padding: 10, paddingBottom: 4, gap: 2 },
  unanswered: { borderColor: colours.amber, backgroundColor: colours.paleAmber },
});
