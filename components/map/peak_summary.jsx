import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useClimbed } from '../../state/diary_hooks';
import { useFix, useFixIsLive } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { ClimbedMark } from '../cards/climbed_mark';
import { DifficultyBadge } from '../cards/difficulty_badge';
import { NoticeCard } from '../cards/notice_card';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button_row';
import { LogButton } from '../controls/log_button';
import { AppText } from '../controls/app_text';
import { SheetScroll } from '../sheets/sheet';

export function PeakSummary({ peak, pin, onMeasureFrom }) {
  const { t, localText, metres, distanceAndPoint } = useWording();
  const navigation = useNavigation();
  const fix = useFix();
  const isLive = useFixIsLive();
  const origin = pin && pin !== peak ? pin : fix;
  const from = origin !== fix ? (pin.id ? 'peak' : 'pin') : isLive ? 'you' : 'last_fix';
  const caution = localText(peak, 'access');

  return (
    <SheetScroll testID="peak-summary" contentStyle={styles.summary}>
      <View style={styles.facts}>
        <AppText kind="strong">{metres(peak.elevation_m)}</AppText>
        <DifficultyBadge difficulty={peak.difficulty} />
        {useClimbed().has(peak.id) && <ClimbedMark />}
        {origin && (
          <AppText kind="small">
            {t(`map.way_from_${from}`, { ...distanceAndPoint(origin, peak), peak: localText(origin, 'name') })}
          </AppText>
        )}
      </View>
      <ButtonRow>
        <LogButton peakId={peak.id} />
        <Button
          testID="peak-details"
          kind="outline"
          label={t('map.details')}
          onPress={() => navigation.navigate('Peak', { id: peak.id })}
        />
        <Button testID="peaks-near" kind="outline" label={t('map.peaks_near')} onPress={() => onMeasureFrom(peak)} />
      </ButtonRow>
      {caution && <NoticeCard tone="caution" text={caution} />}
    </SheetScroll>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingBottom: 12 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 4 },
});
