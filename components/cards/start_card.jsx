import { faArrowTrendUp } from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { StyleSheet, View } from 'react-native';
import { openWebPage } from '../../device/web_page';
import { nearestVillageOf, startsOf } from '../../rules/starts.js';
import { directionsCaveat, siteOf, startFigures } from '../../state/core/start_wording.js';
import { showToast } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { AppText } from '../controls/app_text';
import { DirectionsButton } from '../controls/directions_button';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { surfaces } from '../theme';

const FIGURE_ICONS = { length: faRoute, ascent: faArrowTrendUp, time: faClock, waymarks: faSignsPost };

function SourceLink({ address }) {
  const { t } = useWording();
  const open = () => openWebPage(address).catch(() => showToast(t('start.no_browser')));
  return (
    <Tappable testID="start-source" role="link" onPress={open} style={styles.source}>
      <AppText kind="small" colour="navy" maxScale={1.3} style={styles.link}>
        {t('start.source', { site: siteOf(address) })}
      </AppText>
    </Tappable>
  );
}

/** One way up. The `compact` form says what it is, as no heading does, and leaves the source to the peak's page. */
function StartCard({ start, compact, testID, directionsID }) {
  const wording = useWording();
  const { t, localText } = wording;
  const name = localText(start, 'name');
  const figures = startFigures(start, wording);
  const note = localText(start, 'note');
  const caveat = directionsCaveat(start, wording);
  return (
    <View testID={testID} style={styles.card}>
      <AppText kind={compact ? 'strong' : 'name'} maxScale={1.6}>
        {compact ? t('start.named', { start: name }) : name}
      </AppText>
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map(([figure, words]) => (
            <View key={figure} style={styles.figure}>
              <Icon shape={FIGURE_ICONS[figure]} colour="navy" />
              <AppText kind="smallStrong" style={styles.figureWords}>
                {words}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {note && <AppText kind="small">{note}</AppText>}
      {start.place && <DirectionsButton testID={directionsID} to={start.place} label={t('start.directions')} />}
      {caveat && (
        <AppText kind="small" colour="muted">
          {caveat}
        </AppText>
      )}
      {!compact && <SourceLink address={start.source} />}
    </View>
  );
}

function NearestVillageCard({ village, testID, directionsID }) {
  const { t, localText } = useWording();
  return (
    <View testID={testID} style={styles.card}>
      <AppText kind="strong">{t('start.nearest_village', { village: localText(village, 'name') })}</AppText>
      <AppText kind="small">{t('start.none_known')}</AppText>
      <DirectionsButton testID={directionsID} to={village} label={t('start.village_directions')} />
    </View>
  );
}

/** A card for each of a peak's starts, or for its nearest village when it has none. */
export function StartCards({ peak }) {
  const { t } = useWording();
  const village = nearestVillageOf(peak);
  if (village)
    return <NearestVillageCard testID="nearest-village" directionsID="directions-village" village={village} />;
  const starts = startsOf(peak);
  return (
    <>
      {starts.map((start, index) => (
        <StartCard
          key={start.name_en}
          testID="start-card"
          directionsID={index === 0 ? 'directions-start' : 'directions-other-start'}
          start={start}
        />
      ))}
      {starts.some(({ km, ascent_m, minutes }) => km || ascent_m || minutes) && (
        <AppText kind="small" colour="muted">
          {t('start.reports')}
        </AppText>
      )}
    </>
  );
}

/** The first of `StartCards` alone, for the map's summary. */
export function UsualStartCard({ peak }) {
  const village = nearestVillageOf(peak);
  return village ? (
    <NearestVillageCard testID="summary-start" directionsID="summary-directions-village" village={village} />
  ) : (
    <StartCard compact testID="summary-start" directionsID="summary-directions-start" start={startsOf(peak)[0]} />
  );
}

const styles = StyleSheet.create({
  card: { ...surfaces.row, gap: 8, padding: 12 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  figure: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  figureWords: { flexShrink: 1 },
  // The link's 44 points reach into the card's own spacing.
  source: { alignSelf: 'flex-start', maxWidth: '100%', justifyContent: 'center', marginTop: -8, marginBottom: -12 },
  link: { textDecorationLine: 'underline' },
});
