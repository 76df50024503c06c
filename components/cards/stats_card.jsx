import { StyleSheet, Text, View } from 'react-native';
import { findPeak } from '../../rules/catalogue.js';
import { latestSummit } from '../../rules/diary.js';
import { summarise } from '../../rules/progress.js';
import { useDiary } from '../../state/diary_hooks';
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

const NO_PEAKS = new Set();

/** Each fact is `{ label, detail, value }`. */
function factsOf({ highest, ranges, rangesDone }, climbs, { t, climbDate, metres, fullName }) {
  const latest = latestSummit(climbs);
  const noLatest = t(climbs.length > 0 ? 'date.unknown' : 'share.none');
  return [
    {
      label: t('share.highest'),
      detail: highest && metres(highest.elevation_m),
      value: highest ? fullName(highest) : t('share.none'),
    },
    {
      label: t(`share.${latest?.claim ?? 'latest'}`),
      detail: latest && climbDate(latest.climb),
      value: latest ? fullName(findPeak(latest.climb.peak_id)) : noLatest,
    },
    { label: t('share.ranges'), value: t('common.of', { done: rangesDone, total: ranges.length }) },
  ];
}

/**
 * The picture that is shared. It scales as a whole with `width`, and not with the phone's text size.
 * While the diary is `unknown` it shows no figure.
 */
export function StatsCard({ ref, width, theme, unknown }) {
  const wording = useWording();
  const { t } = wording;
  const climbed = useDiary((diary) => (unknown ? NO_PEAKS : diary.climbed));
  const climbs = useDiary((diary) => diary.climbs);
  const summary = summarise(climbed);
  const { done, total, percent } = summary;
  const { ground, ink, quiet, accent, rock } = THEMES[theme];
  const unit = width / 360;

  const line = (text, size, color, fontFamily = fonts.bold) => (
    <Text allowFontScaling={false} style={{ fontSize: size * unit, lineHeight: size * unit * 1.25, color, fontFamily }}>
      {text}
    </Text>
  );
  const facts = factsOf(summary, climbs, wording).map((fact) => (unknown ? { label: fact.label, value: '–' } : fact));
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
        {line(`${unknown ? '–' : done}/${total}`, 68, accent)}
        {line(unknown ? t('diary.not_known') : t('units.percent', { value: percent }), 20, quiet, fonts.regular)}
      </View>
      <Skyline climbed={climbed} width={312 * unit} height={64 * unit} unclimbedFill={rock} />
      <View style={{ gap: 8 * unit }}>
        {facts.map(({ label, detail, value }) => (
          <View key={label}>
            {line(detail ? `${label} · ${detail}` : label, 13, quiet, fonts.regular)}
            {line(value, 17, ink)}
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
