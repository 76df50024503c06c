import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faPersonHiking } from '@fortawesome/free-solid-svg-icons/faPersonHiking';
import { StyleSheet, View } from 'react-native';
import { useHeading } from '../../state/approach_hooks';
import { useWording } from '../../state/use_wording';
import { Icon } from '../controls/icon';
import { Path, Svg } from '../pictures/svg';
import { colours } from '../theme';

const DEGREES_PER_HOUR = 30;

function Dial({ size, fill = 'sky', style, ...rest }) {
  return <View style={[styles.dial, { width: size, height: size, backgroundColor: colours[fill] }, style]} {...rest} />;
}

function Sign({ size, shape, ink = 'navy', fill }) {
  return (
    <Dial size={size} fill={fill}>
      <Icon shape={shape} size={size / 2} colour={ink} />
    </Dial>
  );
}

/** An arrow that did not turn with the phone would mislead, so without a compass there is none. */
function Arrow({ size, bearing, fallback }) {
  const { t } = useWording();
  const heading = useHeading();
  if (heading === null) return fallback;
  const turn = Math.round(bearing - heading + 360) % 360;
  return (
    <Dial
      testID="summit-arrow"
      accessible
      role="img"
      aria-label={t('approach.arrow', { hour: Math.round(turn / DEGREES_PER_HOUR) || 12 })}
      size={size}
      fill="navy"
      style={{ transform: [{ rotate: `${turn}deg` }] }}
    >
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Path d="M50 12 74 78 50 64 26 78Z" fill={colours.white} />
      </Svg>
    </Dial>
  );
}

/** The round picture beside the distance: the arrow to the summit, or the reason why there is none. */
export function SummitPointer({ approach, size }) {
  const { peak, direction, isFresh, isAtTop } = approach;
  if (peak.summit_closed) return <Sign size={size} shape={faBan} ink="darkRed" fill="paleRed" />;
  if (!isFresh) return <Sign size={size} shape={faClock} ink="amberInk" fill="paleAmber" />;
  // Not a mountain: in this dial its triangle would be taken for an arrow that points ahead.
  const sign = isAtTop ? (
    <Sign size={size} shape={faFlag} ink="greenInk" fill="paleGreen" />
  ) : (
    <Sign size={size} shape={faPersonHiking} />
  );
  return direction ? <Arrow size={size} bearing={direction.degrees} fallback={sign} /> : sign;
}

const styles = StyleSheet.create({
  dial: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
