import { faBook } from '@fortawesome/free-solid-svg-icons/faBook';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faMedal } from '@fortawesome/free-solid-svg-icons/faMedal';
import { faMountain } from '@fortawesome/free-solid-svg-icons/faMountain';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useShallow } from 'zustand/react/shallow';
import { ClimbCard } from '../components/cards/climb_card';
import { DiaryNoticeCard } from '../components/cards/diary_notice_card';
import { EmptyCard } from '../components/cards/empty_card';
import { InvitationCard } from '../components/cards/invitation_card';
import { PeakCard } from '../components/cards/peak_card';
import { ProgressCard } from '../components/cards/progress_card';
import { RangesCard } from '../components/cards/ranges_card';
import { SummitOfferCard } from '../components/cards/summit_offer_card';
import { TileCard, TileGrid } from '../components/cards/tile_card';
import { LogButton } from '../components/controls/log_button';
import { AfterPaint } from '../components/hooks/after_paint';
import { RuledHeading, SectionHeading } from '../components/layout/headings';
import { Page, TabFrame } from '../components/layout/page';
import { suggestPeak, summarise } from '../rules/progress.js';
import { useClimbed, useDiary, useDiaryIsUnknown, useSession } from '../state/diary_hooks';
import { showOnly } from '../state/peak_filters';
import { useFix, useFixIsLive, usePositionWatch } from '../state/position_hooks';
import { useWording } from '../state/use_wording';

function Suggestion() {
  const { t, distanceAndPoint } = useWording();
  const fix = useFix();
  const isLive = useFixIsLive();
  const peak = suggestPeak(useClimbed(), fix);
  if (!peak) return null;
  return (
    <>
      <SectionHeading>
        {fix ? t(isLive ? 'home.nearest' : 'home.nearest_last_fix', distanceAndPoint(fix, peak)) : t('home.gentlest')}
      </SectionHeading>
      <PeakCard testID="suggested-peak" peak={peak} />
    </>
  );
}

function LatestClimbs() {
  const { t } = useWording();
  const latest = useDiary(useShallow((diary) => diary.climbs.slice(0, 3)));
  if (latest.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('home.latest')}</SectionHeading>
      {latest.map((climb) => (
        <ClimbCard key={climb.id} testID="latest-climb" climb={climb} />
      ))}
    </>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useWording();
  const session = useSession();
  const climbed = useClimbed();
  const unknown = useDiaryIsUnknown();
  const summary = summarise(climbed);
  const left = summary.total - summary.done;
  usePositionWatch();

  const open = (screen) => () => navigation.navigate(screen);
  function openRange(range, isComplete) {
    showOnly({ range: range.id, status: isComplete ? null : 'unclimbed' });
    navigation.navigate('Peaks');
  }

  return (
    <TabFrame>
      <Page inTab>
        <RuledHeading
          title={t('home.title')}
          line={!unknown && (left > 0 ? t('home.left', { count: left }) : t('home.finished'))}
        />
        <DiaryNoticeCard />
        <SummitOfferCard />
        <ProgressCard summary={summary} climbed={climbed} unknown={unknown} />
        {!session && <InvitationCard />}
        {session && !unknown && summary.done === 0 && <EmptyCard text={t('home.empty')} />}
        <LogButton />
        {!unknown && <Suggestion />}
        <LatestClimbs />
        <AfterPaint>
          <TileGrid>
            <TileCard testID="open-peaks" icon={faMountain} label={t('tabs.peaks')} onPress={open('Peaks')} />
            <TileCard testID="open-map" icon={faMapLocationDot} label={t('tabs.map')} onPress={open('Map')} />
            <TileCard testID="open-diary" icon={faBook} label={t('tabs.diary')} onPress={open('Diary')} />
            <TileCard
              testID="open-achievements"
              icon={faMedal}
              label={t('badges.title')}
              onPress={open('Achievements')}
            />
          </TileGrid>
          <TileCard
            testID="open-share-card"
            wide
            icon={faShareNodes}
            label={t('share.title')}
            onPress={open('ShareCard')}
          />
          {!unknown && (
            <>
              <SectionHeading>{t('home.ranges')}</SectionHeading>
              <RangesCard ranges={summary.ranges} onOpen={openRange} />
            </>
          )}
        </AfterPaint>
      </Page>
    </TabFrame>
  );
}
