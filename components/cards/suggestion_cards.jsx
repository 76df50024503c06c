import { suggestPeaks } from '../../rules/progress.js';
import { useClimbed } from '../../state/diary_hooks';
import { useFix, useFixIsLive } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { SectionHeading } from '../layout/headings';
import { AccessCaution } from './access_caution';
import { PeakCard } from './peak_card';

/** The peak to climb next, with its access rule, and an easier one for a beginner who was given a hard one. */
export function SuggestionCards() {
  const { t, distanceAndPoint } = useWording();
  const fix = useFix();
  const isLive = useFixIsLive();
  const { peak, easier } = suggestPeaks(useClimbed(), fix);
  if (!peak) return null;
  return (
    <>
      <SectionHeading>
        {fix ? t(isLive ? 'home.nearest' : 'home.nearest_last_fix', distanceAndPoint(fix, peak)) : t('home.gentlest')}
      </SectionHeading>
      <PeakCard testID="suggested-peak" peak={peak} />
      <AccessCaution testID="suggestion-caution" peak={peak} />
      {easier && (
        <>
          <SectionHeading>{t('home.easy_instead', distanceAndPoint(fix, easier))}</SectionHeading>
          <PeakCard testID="suggested-easy-peak" peak={easier} />
        </>
      )}
    </>
  );
}
