import { useWording } from '../../state/use_wording';
import { DayPicker } from '../controls/day_picker';
import { Field } from '../controls/field';

export function DayField({ problem, ...picker }) {
  const label = useWording().t('climb.date');
  return (
    <Field label={label} problem={problem}>
      <DayPicker label={label} invalid={Boolean(problem)} {...picker} />
    </Field>
  );
}
