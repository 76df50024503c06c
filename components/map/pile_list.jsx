import { useMap, useMapState } from '../../state/map_hooks';
import { PeakRow } from '../cards/peak_row';
import { SheetScroll } from '../sheets/sheet';

/** The peaks that one tap could have meant. */
export function PileList({ pile }) {
  const { select } = useMap();
  const [climbed, from] = useMapState((state) => [state.climbed, state.origin ?? state.fix]);
  return (
    <SheetScroll testID="pile-list">
      {pile.map((peak) => (
        <PeakRow
          key={peak.id}
          testID={`pile-row-${peak.id}`}
          peak={peak}
          climbed={climbed.has(peak.id)}
          origin={from}
          onChoose={select}
        />
      ))}
    </SheetScroll>
  );
}
