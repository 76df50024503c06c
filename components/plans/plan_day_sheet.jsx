import { useState } from 'react';
import { isDay } from '../../rules/days.js';
import { weekendDays } from '../../rules/plans.js';
import { shortDate, weekdayName } from '../../state/core/plan_wording.js';
import { closeOverlays } from '../../state/overlays';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { ChipChoice } from '../controls/chip';
import { Sheet, SheetFields, SheetFooter } from '../sheets/sheet';
import { DayField } from './day_field';

/** Today or any later day for a plan, or null for none. */
export function PlanDaySheet({ day, onChoose }) {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const [value, setValue] = useState(day > today ? day : today);
  const problem = isDay(value) ? value < today && t('plans.past_day') : t('problems.invalid_day');
  const weekend = weekendDays(today).map((option) => ({
    value: option.day,
    label: `${weekdayName(option.day, wording)}, ${shortDate(option.day, wording)}`,
    testID: `plan-date-${option.name}`,
  }));

  function choose(chosen) {
    closeOverlays();
    onChoose(chosen);
  }

  return (
    <Sheet title={t('plans.which_day')} onClose={closeOverlays}>
      <SheetFields>
        <DayField testID="plan-date" value={value} onChange={setValue} problem={problem} />
        <ChipChoice label={t('plans.weekend')} options={weekend} value={value} onChoose={setValue} />
      </SheetFields>
      <SheetFooter>
        <ButtonRow led>
          <Button
            testID="plan-date-save"
            label={t('climb.save')}
            disabled={Boolean(problem)}
            onPress={() => choose(value)}
          />
          {day && <Button testID="plan-no-day" kind="outline" label={t('plans.no_day')} onPress={() => choose(null)} />}
        </ButtonRow>
      </SheetFooter>
    </Sheet>
  );
}
