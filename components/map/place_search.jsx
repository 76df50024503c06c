import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PEAKS } from '../../rules/catalogue.js';
import { byDistance, distanceKm } from '../../rules/distance.js';
import { searchPlaces } from '../../rules/map/places.js';
import { closeOverlays, openSheet } from '../../state/overlays';
import { useWording } from '../../state/use_wording';
import { EmptyCard } from '../cards/empty_card';
import { AppText } from '../controls/app_text';
import { SearchBox } from '../controls/search_box';
import { Tappable } from '../controls/tappable';
import { RowList } from '../layout/row_list';
import { Sheet } from '../sheets/sheet';
import { colours, GUTTER } from '../theme';
import { HeaderButton } from './header_button';

/** The nearest peak tells apart two villages of one name. */
function PlaceRow({ place, onChoose }) {
  const { t, localText, fullName, km } = useWording();
  const [peak] = byDistance(PEAKS, place);
  return (
    <Tappable testID="place-row" onPress={() => onChoose(place)} style={styles.row}>
      <AppText kind="name" maxScale={1.6}>
        {localText(place, 'name')}
      </AppText>
      <AppText kind="small" colour="muted">
        {t('map.place_nearest', { distance: km(distanceKm(place, peak)), peak: fullName(peak) })}
      </AppText>
    </Tappable>
  );
}

function PlaceSearch({ onChoose }) {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const places = searchPlaces(query);
  function choose(place) {
    closeOverlays();
    onChoose(place);
  }

  return (
    <Sheet tall title={t('map.find_place')} onClose={closeOverlays}>
      <View style={styles.search}>
        <SearchBox
          testID="place-search"
          label={t('map.place_search')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => query.trim() && places[0] && choose(places[0])}
        />
      </View>
      <RowList
        subject={query}
        items={places}
        rowsInView={13}
        contentContainerStyle={styles.list}
        header={places.length === 0 && <EmptyCard text={t('map.no_place')} />}
        renderRow={(place) => <PlaceRow place={place} onChoose={choose} />}
      />
    </Sheet>
  );
}

/** Opens a search of the towns, villages and huts. It is also the way to an origin for those who can't hold the map. */
export function NearPlaceButton({ onChoose }) {
  const { t } = useWording();
  const open = () => openSheet('content', { Content: PlaceSearch, onChoose });
  return <HeaderButton testID="near-place" icon={faMagnifyingGlass} label={t('map.find_place')} onPress={open} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 10 },
  list: { paddingHorizontal: GUTTER },
  row: { paddingVertical: 7, borderTopWidth: 1, borderColor: colours.rule },
});
