import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FIRST_DAY, isDay, localDay, localNoon } from '../../rules/days.js';
import { useWording } from '../../state/use_wording';
import { PickerButton } from './picker_button';

export function DayPicker({ label, value, opensAt = value, onChange, ...rest }) {
  const { t, day } = useWording();
  const open = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: localNoon(opensAt),
      // Without a minimum the dialog stops at 1970.
      minimumDate: localNoon(FIRST_DAY),
      firstDayOfWeek: 1,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_, date) => onChange(localDay(date)),
    });
  const shown = isDay(value) ? day(value) : t('climb.choose_day');
  return <PickerButton label={label} value={shown} icon={faCalendarDays} onPress={open} {...rest} />;
}
