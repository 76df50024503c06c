import { StyleSheet, Text, View } from 'react-native';
import { findPeak } from '../../rules/catalogue.js';
import { summarise } from '../../rules/progress.js';
import { useClimbed, useDiary } from '../../state/diary_hooks';
import { useWording } from '../../state/use_wording';
import { Skyline } from '../pictures/skyline';
import { colours, fonts } from '../theme';

export const STATS_IMAGE = { width: 1080, height: 1350 };

const THEMES = {
  light: {
    ground: colours.white,
    ink: colours.ink,
    quiet: colours.muted,
    accent: colours.navy,
    rock: colours.paleRock,
  },
  dark: {
    ground: colours.night,
    ink: colours.white,
    quiet: colours.paleRock,
    accent: colours.amber,
    rock: colours.muted,
  },
};

/** The picture that is shared. It scales as a whole with `width`, and not with the phone's text size. */
export function StatsCard({ ref, width, theme }) {
  const { t, day, metres, fullName } = useWording();
  const climbed = useClimbed();
  const latest = useDiary((diary) => diary.climbs[0]);
  const { done, total, percent, highest, ranges, rangesDone } = summarise(climbed);
  const { ground, ink, quiet, accent, rock } = THEMES[theme];
  const unit = width / 360;

  const line = (text, size, color, fontFamily = fonts.bold) => (
    <Text allowFontScaling={false} style={{ fontSize: size * unit, lineHeight: size * unit * 1.25, color, fontFamily }}>
      {text}
    </Text>
  );
  const facts = [
    [
      highest ? `${t('share.highest')} · ${metres(highest.elevation_m)}` : t('share.highest'),
      highest && fullName(highest),
    ],
    [
      latest ? `${t('share.latest')} · ${day(latest.climbed_on)}` : t('share.latest'),
      latest && fullName(findPeak(latest.peak_id)),
    ],
    [t('share.ranges'), t('common.of', { done: rangesDone, total: ranges.length })],
  ];
  const height = (width * STATS_IMAGE.height) / STATS_IMAGE.width;

  return (
    <View
      ref={ref}
      testID="share-card"
      collapsable={false}
      style={[styles.card, { width, height, backgroundColor: ground, padding: 24 * unit }]}
    >
      <View style={styles.centre}>
        {line(t('share.heading'), 20, ink)}
        <View style={[styles.rule, { height: unit, marginVertical: 6 * unit }]} />
        {line(`${done}/${total}`, 68, accent)}
        {line(t('units.percent', { value: percent }), 20, quiet, fonts.regular)}
      </View>
      <Skyline climbed={climbed} width={312 * unit} height={64 * unit} unclimbedFill={rock} />
      <View style={{ gap: 8 * unit }}>
        {facts.map(([label, value]) => (
          <View key={label}>
            {line(label, 13, quiet, fonts.regular)}
            {line(value ?? t('share.none'), 17, ink)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  centre: { alignItems: 'center' },
  rule: { alignSelf: 'stretch', backgroundColor: colours.teal },
});
