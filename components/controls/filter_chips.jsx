import { faArrowDownWideShort } from '@fortawesome/free-solid-svg-icons/faArrowDownWideShort';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useShallow } from 'zustand/react/shallow';
import { DIFFICULTIES, RANGES } from '../../rules/catalogue.js';
import { orderOf, peakPerRegion } from '../../rules/peak_filters.js';
import { openSheet } from '../../state/overlays';
import { changeFilters, useFilters } from '../../state/peak_filters';
import { useMayLocate } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { Chip, ChipRow } from './chip';

// Each list is made on demand: the first use of a collator takes a fifth of the time that opening the tab may.
function optionsByFilter({ t, localText, language }) {
  const named = (group) => (value) => ({ value, label: t(`${group}.${value}`) });
  return {
    range: () => RANGES.map((range) => ({ value: range.id, label: localText(range, 'name') })),
    region: () => peakPerRegion(language).map((peak) => ({ value: peak.region_en, label: localText(peak, 'region') })),
    difficulty: () => DIFFICULTIES.map(named('difficulty')),
    status: () => ['unclimbed', 'climbed', 'planned'].map(named('status')),
  };
}

/** An idle chip opens its options. An active one shows its value, and a tap clears it. */
export function FilterChips() {
  const wording = useWording();
  const { t } = wording;
  const filters = useFilters(useShallow(({ query, ...chosen }) => chosen));
  const mayLocate = useMayLocate();
  const sort = useFilters((all) => orderOf(all, mayLocate));
  const isSearching = useFilters(({ query }) => query.trim() !== '');

  const choose = (name, options) =>
    openSheet('options', {
      title: t(`filters.${name}`),
      options,
      onChoose: (chosen) => changeFilters({ [name]: chosen }),
    });
  // With nothing searched for, "Elevation" is the default order, which a later search turns into "Best match".
  const chooseSort = (order) => changeFilters({ sort: order === 'elevation' && !isSearching ? 'match' : order });
  const sorts = [...(isSearching ? ['match'] : []), 'elevation', 'name', 'distance'].map((value) => ({
    value,
    label: t(`sort.${value}`),
    whyNot: value === 'distance' && !mayLocate && t('sort.needs_location'),
  }));

  return (
    <ChipRow>
      {Object.entries(optionsByFilter(wording)).map(([name, listOptions]) => {
        const active = filters[name] && listOptions().find(({ value }) => value === filters[name]);
        const look = active
          ? {
              active: true,
              label: active.label,
              'aria-label': t('filters.clear', { filter: active.label }),
              icon: faXmark,
              onPress: () => changeFilters({ [name]: null }),
            }
          : { label: t(`filters.${name}`), icon: faChevronDown, onPress: () => choose(name, listOptions()) };
        return <Chip key={name} testID={`filter-${name}`} {...look} />;
      })}
      <Chip
        testID="sort"
        label={t(`sort.${sort}`)}
        aria-label={`${t('filters.sort')}: ${t(`sort.${sort}`)}`}
        icon={faArrowDownWideShort}
        onPress={() =>
          openSheet('options', { title: t('filters.sort'), options: sorts, value: sort, onChoose: chooseSort })
        }
      />
    </ChipRow>
  );
}
