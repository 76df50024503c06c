import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DiaryNoticeCard } from '../../components/cards/diary_notice_card';
import { STATS_IMAGE, StatsCard } from '../../components/cards/stats_card';
import { Button } from '../../components/controls/button';
import { ChipChoice } from '../../components/controls/chip';
import { Page } from '../../components/layout/page';
import { GUTTER, surfaces } from '../../components/theme';
import { drawImage, shareImage } from '../../device/sharing';
import { showToast } from '../../state/overlays';
import { useDiaryIsPartial } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';

export function SharePage() {
  const { t } = useWording();
  const isPartial = useDiaryIsPartial();
  const card = useRef(null);
  const [theme, setTheme] = useState('light');
  const [busy, setBusy] = useState(false);
  // A multiple of 4, so that the 4:5 card is a whole number of points tall.
  const width = Math.min(360, Math.floor((useWindowDimensions().width - 2 * GUTTER - 4) / 4) * 4);
  const themes = ['light', 'dark'].map((value) => ({ value, label: t(`share.${value}`), testID: `theme-${value}` }));

  async function share() {
    setBusy(true);
    try {
      await shareImage(await drawImage(card.current, STATS_IMAGE), t('share.heading'));
    } catch {
      showToast(t('share.failed'));
    }
    setBusy(false);
  }

  return (
    <Page>
      <DiaryNoticeCard />
      <View style={styles.frame}>
        <StatsCard ref={card} width={width} theme={theme} unknown={isPartial} />
      </View>
      <ChipChoice label={t('share.theme')} options={themes} value={theme} onChoose={setTheme} style={styles.themes} />
      <Button
        testID="share"
        label={t('share.share')}
        icon={faShareNodes}
        disabled={busy || isPartial}
        onPress={share}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: { ...surfaces.tile, alignSelf: 'center', padding: 0, overflow: 'hidden' },
  themes: { justifyContent: 'center' },
});
