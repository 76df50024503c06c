import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ClimbCard } from '../../components/cards/climb_card';
import { Button } from '../../components/controls/button';
import { SectionHeading } from '../../components/layout/headings';
import { useDiary } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';

// A hundred climbs of one peak must neither slow its page nor bury its facts.
const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 10;

/** The hiker's climbs of a peak with their whole notes, the latest first and earlier ones on request. */
export function PeakClimbs({ peak }) {
  const { t } = useWording();
  const climbs = useDiary(useShallow((diary) => diary.climbs.filter((climb) => climb.peak_id === peak.id)));
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (climbs.length === 0) return null;
  const hidden = climbs.length - shown;
  return (
    <>
      <SectionHeading>{t('peak.your_climbs')}</SectionHeading>
      {climbs.slice(0, shown).map((climb) => (
        <ClimbCard key={climb.id} testID="peak-climb" climb={climb} fullNotes underPeak />
      ))}
      {hidden > 0 && (
        <Button
          testID="earlier-climbs"
          kind="link"
          label={t('peak.show_earlier', { hidden })}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </>
  );
}
