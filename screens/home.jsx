import { DiaryNoticeCard } from '../components/cards/diary_notice_card';
import { DraftOfferCard } from '../components/cards/draft_offer_card';
import { EmptyCard } from '../components/cards/empty_card';
import { HomeTiles } from '../components/cards/home_tiles';
import { InvitationCard } from '../components/cards/invitation_card';
import { LatestClimbCards } from '../components/cards/latest_climb_cards';
import { ProgressCard } from '../components/cards/progress_card';
import { RangesCard } from '../components/cards/ranges_card';
import { SuggestionCards } from '../components/cards/suggestion_cards';
import { SummitApproachCard } from '../components/cards/summit_approach_card';
import { AddManyButton } from '../components/controls/add_many_button';
import { LogButton } from '../components/controls/log_button';
import { RuledHeading, SectionHeading } from '../components/layout/headings';
import { Page, TabFrame } from '../components/layout/page';
import { NextOutingCard, PassedDayQuestion } from '../components/plans/home_plan_cards';
import { summarise } from '../rules/progress.js';
import { useClimbed, useDiaryIsUnknown, useSession } from '../state/diary_hooks';
import { usePositionWatch } from '../state/position_hooks';
import { useWording } from '../state/use_wording';

export function HomeScreen() {
  const { t } = useWording();
  const session = useSession();
  const climbed = useClimbed();
  const unknown = useDiaryIsUnknown();
  const summary = summarise(climbed);
  const left = summary.total - summary.done;
  const isEmpty = Boolean(session) && !unknown && summary.done === 0;
  usePositionWatch();

  return (
    <TabFrame>
      <Page inTab>
        <RuledHeading
          title={t('home.title')}
          line={!unknown && (left > 0 ? t('home.left', { count: left }) : t('home.finished'))}
        />
        <SummitApproachCard />
        <DiaryNoticeCard />
        <DraftOfferCard />
        <PassedDayQuestion />
        <ProgressCard summary={summary} climbed={climbed} unknown={unknown} />
        {!session && <InvitationCard />}
        {isEmpty && <EmptyCard text={t('home.empty')} />}
        <LogButton />
        {isEmpty && <AddManyButton />}
        {!unknown && (
          <>
            <NextOutingCard />
            <SuggestionCards />
            <LatestClimbCards />
            <SectionHeading>{t('home.ranges')}</SectionHeading>
            <RangesCard ranges={summary.ranges} />
          </>
        )}
        <HomeTiles />
      </Page>
    </TabFrame>
  );
}
