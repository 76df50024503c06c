import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { precisionOf, PRECISIONS } from '../../rules/climb_date.js';
import { dateFromParts, enteredParts, nearestDay, withPrecision } from '../../rules/date_entry.js';
import { dayBefore, isDay } from '../../rules/days.js';
import { useWording } from '../../state/use_wording';
import { AppText } from './app_text';
import { ChipChoice } from './chip';
import { DayPicker } from './day_picker';
import { Field, TextBox } from './field';
import { Segments } from './segments';
import { useKeptInView } from './kept_in_view';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

/** The key of the text for a code from `dayProblem`. An unfinished date names the part that it lacks. */
export function dateProblemKey(problem, date) {
  const precision = precisionOf(date);
  if (problem !== 'invalid_day' || precision === 'day') return `problems.${problem}`;
  return enteredParts(date)[0].length === 4 ? 'problems.no_month' : 'problems.no_year';
}

function DayEntry({ value, today, invalid, onChange }) {
  const { t } = useWording();
  const shortcuts = [
    { value: today, label: t('climb.today'), testID: 'climb-today' },
    { value: dayBefore(today), label: t('climb.yesterday'), testID: 'climb-yesterday' },
  ];
  const choose = (climbed_on) => onChange({ climbed_on, date_precision: 'day' });
  return (
    <>
      <DayPicker
        testID="climb-date"
        label={t('climb.date')}
        value={value.climbed_on}
        opensAt={nearestDay(enteredParts(value), today)}
        invalid={invalid}
        onChange={choose}
      />
      <ChipChoice label={t('climb.recent_days')} options={shortcuts} value={value.climbed_on} onChoose={choose} />
    </>
  );
}

function YearEntry({ value, invalid, onChange }) {
  const { t } = useWording();
  const [year, month] = enteredParts(value);
  const [box, keepInView] = useKeptInView();
  const enter = (text) => onChange(dateFromParts([text.replace(/\D/g, '').slice(0, 4), month, ''], precisionOf(value)));
  return (
    <TextBox
      ref={box}
      testID="climb-year"
      aria-label={t('precision.year')}
      invalid={invalid && (year.length < 4 || isDay(value.climbed_on))}
      placeholder={t('climb.year_hint')}
      inputMode="numeric"
      autoComplete="off"
      selectTextOnFocus
      value={year}
      onChangeText={enter}
      onFocus={() => keepInView(true)}
      onBlur={() => keepInView(false)}
    />
  );
}

function MonthEntry({ value, onChange }) {
  const { t, monthName, shortMonth } = useWording();
  const [year, month] = enteredParts(value);
  const options = MONTHS.map((number) => ({
    value: number,
    label: shortMonth(number),
    spoken: monthName(number),
    testID: `climb-month-${Number(number)}`,
  }));
  const choose = (chosen) => onChange(dateFromParts([year, chosen, ''], 'month'));
  return (
    <Segments
      label={t('precision.month')}
      options={options}
      value={month}
      onChoose={choose}
      segmentStyle={styles.month}
    />
  );
}

/**
 * A date as it is remembered: `{ climbed_on, date_precision }`. While it is unfinished, `climbed_on` is not a day.
 * `problem` is a code from `dayProblem`; a caller that explains it elsewhere passes only `invalid`.
 */
export function ClimbDateField({ value, onChange, today, problem, invalid = Boolean(problem) }) {
  const { t } = useWording();
  const precision = precisionOf(value);
  // So that a slip to Year and back costs nothing.
  const [earlier, setEarlier] = useState(() => enteredParts(value));
  const options = PRECISIONS.map((name) => ({
    value: name,
    label: t(`precision.${name}`),
    testID: `climb-precision-${name}`,
  }));

  function choosePrecision(chosen) {
    if (chosen === precision) return;
    const { date, parts } = withPrecision(value, chosen, { earlier, today });
    setEarlier(parts);
    onChange(date);
  }

  const entry = { value, today, invalid, onChange };
  return (
    <Field label={t('climb.date')} problem={problem && t(dateProblemKey(problem, value))} style={styles.field}>
      <Segments label={t('climb.precision')} options={options} value={precision} onChoose={choosePrecision} />
      {precision === 'day' && <DayEntry {...entry} />}
      {(precision === 'month' || precision === 'year') && <YearEntry {...entry} />}
      {precision === 'month' && <MonthEntry {...entry} />}
      {precision === 'unknown' && (
        <AppText kind="small" colour="muted">
          {t('climb.undated')}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // Six to a row, or as many as large text leaves room for.
  month: { minWidth: '16%' },
});
