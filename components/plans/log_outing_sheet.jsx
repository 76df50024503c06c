import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayProblem } from '../../rules/climb.js';
import { peaksOn } from '../../rules/plans.js';
import { logOuting } from '../../state/core/log_outing.js';
import { useSession } from '../../state/diary_hooks';
import { closeOverlays, closerOfOpenSheet, showToast } from '../../state/overlays';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { TickBox } from '../add_many/tick_box';
import { AppText } from '../controls/app_text';
import { Button } from '../controls/button';
import { Problem } from '../controls/field';
import { Tappable } from '../controls/tappable';
import { Sheet, SheetFields, SheetFooter } from '../sheets/sheet';
import { colours, PINNED_SCALE } from '../theme';
import { DayField } from './day_field';

function PeakTick({ peak, isTicked, onToggle }) {
  const { fullName } = useWording();
  return (
    <Tappable
      testID={`reached-${peak.id}`}
      role="checkbox"
      aria-checked={isTicked}
      onPress={onToggle}
      style={styles.row}
    >
      <TickBox isTicked={isTicked} />
      <AppText kind="strong" maxScale={1.6} style={styles.name}>
        {fullName(peak)}
      </AppText>
    </Tappable>
  );
}

/** Logs those peaks of a passed `day` that the hiker reached. */
export function LogOutingSheet({ day }) {
  const { t } = useWording();
  const session = useSession();
  const today = useToday();
  // Taken once, so that a sync cannot slip in a ticked peak that the hiker has not seen.
  const [peaks] = useState(() => peaksOn(session.diary.store.getState().plans, day));
  const [missed, setMissed] = useState([]);
  const [on, setOn] = useState(day);
  const [status, setStatus] = useState('idle');
  const reached = peaks.map(({ id }) => id).filter((id) => !missed.includes(id));
  const problem = dayProblem(on, today);
  const toggle = (id) => setMissed(missed.includes(id) ? missed.filter((other) => other !== id) : [...missed, id]);

  function save() {
    const close = closerOfOpenSheet();
    setStatus('saving');
    logOuting(session, { day, reached, on }).then(
      () => {
        showToast(t('plans.logged', { count: reached.length }));
        close();
      },
      () => setStatus('failed'),
    );
  }

  return (
    <Sheet title={t('plans.which_reached')} onClose={closeOverlays}>
      <SheetFields>
        <View>
          {peaks.map((peak) => (
            <PeakTick key={peak.id} peak={peak} isTicked={reached.includes(peak.id)} onToggle={() => toggle(peak.id)} />
          ))}
        </View>
        <AppText kind="small" colour="muted">
          {t('plans.untick')}
        </AppText>
        <DayField testID="outing-date" value={on} onChange={setOn} problem={problem && t(`problems.${problem}`)} />
      </SheetFields>
      <SheetFooter>
        {status === 'failed' && <Problem maxScale={PINNED_SCALE}>{t('plans.log_failed')}</Problem>}
        <Button
          testID="outing-save"
          label={reached.length > 0 ? t('plans.log_count', { count: reached.length }) : t('plans.tick_one')}
          maxScale={PINNED_SCALE}
          disabled={Boolean(problem) || reached.length === 0 || status === 'saving'}
          onPress={save}
        />
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderTopWidth: 1,
    borderColor: colours.rule,
  },
  name: { flex: 1 },
});
