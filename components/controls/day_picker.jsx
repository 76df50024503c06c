import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FIRST_DAY, isDay, localDay, localNoon } from '../../rules/days.js';
import { useWording } from '../../state/use_wording';
import { Button } from './button';
import { PickerButton } from './picker_button';

/** iOS's wheels, where a year long past is one flick away. They stand at `opensAt` while `value` is no day. */
export function DayPicker({ label, value, opensAt = value, onChange, ...rest }) {
  const { t, day, language } = useWording();
  const [open, setOpen] = useState(false);

  function toggle() {
    Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <>
      <PickerButton
        label={label}
        value={isDay(value) ? day(value) : t('climb.choose_day')}
        icon={faCalendarDays}
        aria-expanded={open}
        onPress={toggle}
        {...rest}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display="spinner"
          themeVariant="light"
          locale={language}
          value={localNoon(opensAt)}
          minimumDate={localNoon(FIRST_DAY)}
          onValueChange={(_, date) => onChange(localDay(date))}
        />
      )}
      {/* The wheels report only a turn, so the day that they opened at needs a button. */}
      {open && !isDay(value) && (
        <Button testID="accept-day" kind="outline" label={day(opensAt)} onPress={() => onChange(opensAt)} />
      )}
    </>
  );
}
