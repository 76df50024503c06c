import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { isOnBundledMap } from '../../rules/map/camera.js';
import { PEAKS } from '../../rules/catalogue.js';
import { byDistance } from '../../rules/distance.js';
import { peaksUnderTap } from '../../rules/map/taps.js';
import { hasStatus } from '../../rules/peak_filters.js';
import { useClimbed } from '../../state/diary_hooks';
import { showToast } from '../../state/overlays';
import { position } from '../../state/services';
import { useSettings } from '../../state/settings';
import { useWording } from '../../state/use_wording';
import { useMapCamera } from './use_map_camera';

const AREA_ZOOM = 9.5;
const PILE_PEAKS_IN_VIEW = 4;
const NEIGHBOURS_IN_VIEW = 5;

/**
 * What the hiker is doing on the map: the filter, the selected peak, a pile to choose from, and the spot that
 * distances are measured from. `sheet` is the layout from `useSheetStops`.
 */
export function useMapPlan({ sheet, renderer }) {
  const { t } = useWording();
  const climbed = useClimbed();
  const camera = useMapCamera(sheet.restingMapSize);
  const [status, setStatus] = useState(null);
  const [{ selected, pile }, setFocus] = useState({});
  const [pin, setPin] = useState(null);
  const awaitsFix = useRef(false);
  const peaks = useMemo(() => PEAKS.filter((peak) => hasStatus(peak, status, climbed)), [status, climbed]);

  function focusOn(focus) {
    awaitsFix.current = false;
    setFocus(focus);
    sheet.rest();
  }

  const centreOn = (place) => camera.goTo({ ...place, zoom: Math.max(camera.current().zoom, AREA_ZOOM) });

  function select(peak) {
    focusOn({ selected: peak });
    centreOn(peak);
  }

  function centreOnMe({ fix }) {
    if (!awaitsFix.current || !fix) return;
    awaitsFix.current = false;
    if (renderer === 'google' || isOnBundledMap(fix)) return centreOn(fix);
    camera.fit(PEAKS, sheet.restingMapSize);
    showToast(t('map.beyond'));
  }

  const onPosition = useEffectEvent(centreOnMe);
  useEffect(() => position.store.subscribe((state) => onPosition(state)), []);

  const isDenied = useSettings((settings) => settings.location_permission === 'denied');
  const onDenied = useEffectEvent(() => selected || pile || pin || camera.showBulgaria(sheet.mapSize));
  useEffect(() => {
    if (isDenied) onDenied();
  }, [isDenied]);

  return {
    camera,
    peaks,
    status,
    selected,
    pile,
    pin,
    select,
    showList: () => setFocus({}),
    removePin: () => setPin(null),
    fitAll: () => camera.fit(PEAKS, sheet.mapSize),

    filter(next) {
      setStatus(next);
      setFocus({});
    },

    /** From a peak's page: the peak must show even if the chips were hiding it. */
    reveal(peak) {
      if (!peaks.includes(peak)) setStatus(null);
      select(peak);
    },

    tap(place) {
      const hits = peaksUnderTap(peaks, place, camera.current().zoom);
      if (hits.length === 0) return setFocus({});
      if (hits.length === 1) return select(hits[0]);
      focusOn({ pile: hits });
      camera.fit(hits.slice(0, PILE_PEAKS_IN_VIEW), sheet.restingMapSize);
    },

    hold(place) {
      focusOn({});
      setPin(place);
      if (sheet.isLowered) camera.goTo({ ...place, zoom: camera.current().zoom });
    },

    measureFrom(peak) {
      focusOn({});
      setPin(peak);
      camera.fit([peak, ...byDistance(peaks, peak).slice(0, NEIGHBOURS_IN_VIEW)], sheet.restingMapSize);
    },

    locate() {
      focusOn({});
      setPin(null);
      awaitsFix.current = true;
      centreOnMe(position.store.getState());
      position.ask();
    },
  };
}
