import { StyleSheet, View } from 'react-native';
import { EntryCard } from '../../components/add_many/entry_card';
import { OrderQuestionCard } from '../../components/add_many/order_question_card';
import { PasteBox } from '../../components/add_many/paste_box';
import { PeakTickCard } from '../../components/add_many/peak_tick_card';
import { SaveBar, undoAction } from '../../components/add_many/save_bar';
import { DiaryNoticeCard } from '../../components/cards/diary_notice_card';
import { InvitationCard } from '../../components/cards/invitation_card';
import { NoticeCard } from '../../components/cards/notice_card';
import { SectionHeading } from '../../components/layout/headings';
import { Page } from '../../components/layout/page';
import { RowList } from '../../components/layout/row_list';
import { GUTTER } from '../../components/theme';
import { PEAKS } from '../../rules/catalogue.js';
import { reviewList, SECTIONS } from '../../rules/climb_list/review.js';
import { useAddManyForm, useFormState } from '../../state/add_many_hooks';
import { useDiary } from '../../state/diary_hooks';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';

const PEAK_ITEMS = [{ key: 'peaks', heading: 'peaks' }, ...PEAKS.map((peak) => ({ key: peak.id, peak }))];

function itemsOf(rows) {
  return SECTIONS.flatMap((section) => {
    const inSection = rows.filter((row) => row.section === section);
    return inSection.length > 0 ? [{ key: section, heading: section, count: inSection.length }, ...inSection] : [];
  });
}

function Header({ form, reading }) {
  const { t } = useWording();
  const saved = useFormState(form, (state) => state.saved);
  const readings = reading?.entries.find((entry) => entry.readings)?.readings;
  return (
    <View style={styles.header}>
      <DiaryNoticeCard />
      {saved && (
        <NoticeCard
          tone="good"
          text={t('many.added', { count: saved.ids.length })}
          action={{ ...undoAction(form, t), testID: 'many-undo' }}
        />
      )}
      <PasteBox form={form} />
      {readings && <OrderQuestionCard form={form} readings={readings} />}
    </View>
  );
}

function Item({ form, item, isListed, today }) {
  const { t } = useWording();
  if (item.peak) return <PeakTickCard form={form} peak={item.peak} isListed={isListed} today={today} />;
  if (item.entry) return <EntryCard form={form} row={item} />;
  return (
    <SectionHeading style={styles.heading}>{t(`many.sections.${item.heading}`, { total: item.count })}</SectionHeading>
  );
}

function ReviewList({ form }) {
  const today = useToday();
  const reading = useFormState(form, (state) => state.reading);
  const order = useFormState(form, (state) => state.order);
  const edits = useFormState(form, (state) => state.edits);
  const climbs = useDiary((diary) => diary.climbs);
  const rows = reading ? reviewList(reading, { order, edits }, climbs, today) : [];
  const listedIds = new Set(rows.filter(({ isTicked }) => isTicked).map(({ climb }) => climb.peak_id));
  return (
    <>
      <RowList
        testID="many-list"
        subject={reading}
        items={[...itemsOf(rows), ...PEAK_ITEMS]}
        keyField="key"
        renderRow={(item) => <Item form={form} item={item} isListed={listedIds.has(item.peak?.id)} today={today} />}
        rowsInView={8}
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.list}
        header={<Header form={form} reading={reading} />}
      />
      <SaveBar form={form} listed={rows} today={today} />
    </>
  );
}

export function AddManyPage() {
  const form = useAddManyForm();
  if (form) return <ReviewList form={form} />;
  return (
    <Page>
      <InvitationCard />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER, paddingTop: 12 },
  header: { gap: 12 },
  heading: { marginTop: 16 },
});
