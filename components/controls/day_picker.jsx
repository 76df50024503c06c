import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { FIRST_DAY, localDay, localNoon } from '../../rules/days.js';
import { useWording } from '../../state/use_wording';
import { PickerButton } from './picker_button';

/** iOS's wheels, where a year long past is one flick away. */
export function DayPicker({ label, value, onChange, testID }) {
  const { day, language } = useWording();
  const [open, setOpen] = useState(false);

  function toggle() {
    Keyboard.dismiss();
    setOpen(!open);
  }

  return (
    <>
      <PickerButton
        label={label}
        value={day(value)}
        icon={faCalendarDays}
        aria-expanded={open}
        onPress={toggle}
        testID={testID}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display="spinner"
          themeVariant="light"
          locale={language}
          value={localNoon(value)}
          minimumDate={localNoon(FIRST_DAY)}
          onValueChange={(_, date) => onChange(localDay(date))}
        />
      )}
    </>
  );
}
