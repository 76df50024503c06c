import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { byDistance } from '../../rules/distance.js';
import { useClimbed } from '../../state/diary_hooks';
import { useFix } from '../../state/position_hooks';
import { useWording } from '../../state/use_wording';
import { EmptyCard } from '../cards/empty_card';
import { NoticeCard } from '../cards/notice_card';
import { PeakRow } from '../cards/peak_row';
import { SummitOfferCard } from '../cards/summit_offer_card';
import { SheetScroll } from '../sheets/sheet';
import { LocationNotice } from './location_notice';
import { useHeldStill } from './use_held_still';

/** A `pin` that is a peak has an id; a dropped one has only a position. */
export function NearList({ peaks, status, pin, onChoose, onRemovePin }) {
  const { t, fullName } = useWording();
  const climbed = useClimbed();
  const [fix, touchHandlers] = useHeldStill(useFix());
  const origin = pin ?? fix;
  const others = peaks.filter((peak) => peak !== pin);
  const scroller = useRef(null);
  useEffect(() => void scroller.current.scrollTo({ y: 0, animated: false }), [pin, status]);

  return (
    <SheetScroll ref={scroller} testID="near-list" {...touchHandlers}>
      <View style={styles.notices}>
        {pin ? (
          <NoticeCard
            testID="pin-notice"
            icon={faLocationDot}
            text={pin.id ? t('map.from_peak', { peak: fullName(pin) }) : t('map.from_pin')}
            action={{ label: t('map.back_to_me'), onPress: onRemovePin, testID: 'back-to-me' }}
          />
        ) : (
          <LocationNotice />
        )}
        <SummitOfferCard />
        {peaks.length === 0 && <EmptyCard text={t(`map.no_${status}`)} />}
        <View />
      </View>
      {(origin ? byDistance(others, origin) : others).map((peak) => (
        <PeakRow
          key={peak.id}
          testID={`near-row-${peak.id}`}
          peak={peak}
          climbed={climbed.has(peak.id)}
          origin={origin}
          onChoose={onChoose}
        />
      ))}
    </SheetScroll>
  );
}

const styles = StyleSheet.create({
  // With the empty view at its end, the gap also parts the last notice from the rows.
  notices: { gap: 6 },
});
