import { StyleSheet } from 'react-native';
import { outingsOf } from '../../rules/plans.js';
import { useMap, useMapState } from '../../state/map_hooks';
import { useDiaryIsPartial } from '../../state/diary_hooks';
import { useToday } from '../../state/use_today';
import { useWording } from '../../state/use_wording';
import { EmptyCard } from '../cards/empty_card';
import { AppText } from '../controls/app_text';
import { SheetScroll } from '../sheets/sheet';
import { OutingSection } from './outing_section';

/** The map's sheet under the Planned chip. */
export function PlanList() {
  const { t } = useWording();
  const map = useMap();
  const today = useToday();
  const isPartial = useDiaryIsPartial();
  const outings = outingsOf(useMapState(({ plans }) => plans));
  return (
    <SheetScroll testID="plan-list" contentStyle={styles.list}>
      {outings.length === 0 && (
        <EmptyCard
          text={t(isPartial ? 'plans.not_loaded' : 'plans.empty')}
          action={{ label: t('map.show_all'), onPress: () => map.filter(null), testID: 'plan-show-all' }}
        />
      )}
      {outings.map((outing) => (
        <OutingSection key={outing.day} outing={outing} today={today} onChoose={map.select} />
      ))}
      {outings.some(({ day, peaks }) => day && peaks.length > 1) && (
        <AppText kind="small" colour="muted">
          {t('plans.no_route')}
        </AppText>
      )}
    </SheetScroll>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14, paddingBottom: 14 },
});
