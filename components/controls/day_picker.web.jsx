import { View } from 'react-native';
import { FIRST_DAY, isDay } from '../../rules/days.js';
import { useWording } from '../../state/use_wording';
import { colours, surfaces, typeScale } from '../theme';
import { AppText } from './app_text';

/** The input follows the browser's language and order of day and month, so the date is spelt out beside it. */
export function DayPicker({ label, value, invalid, onChange, testID }) {
  const { day } = useWording();
  return (
    <View style={row}>
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        min={FIRST_DAY}
        max="9999-12-31"
        aria-invalid={invalid}
        value={isDay(value) ? value : ''}
        onChange={(event) => onChange(event.target.value)}
        style={invalid ? { ...look, ...surfaces.invalid } : look}
      />
      {isDay(value) && (
        <AppText kind="small" colour="muted">
          {day(value)}
        </AppText>
      )}
    </View>
  );
}

const row = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 };

const look = {
  ...surfaces.field,
  ...typeScale.body,
  color: colours.ink,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  flexGrow: 1,
  maxWidth: '100%',
  padding: '0 12px',
};
