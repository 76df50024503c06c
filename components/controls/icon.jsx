import { memo } from 'react';
import { Path, Svg } from '../pictures/svg';
import { colours } from '../theme';

const RIGID = { flexShrink: 0 };

/** Draws a Font Awesome icon. It is decoration: the control around it carries the name. */
export const Icon = memo(function Icon({ shape, size = 16, colour = 'ink' }) {
  const [width, height, , , outline] = shape.icon;
  // Font Awesome 7 lets a glyph reach 32 units past its box.
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`-32 -32 ${width + 64} ${height + 64}`} style={RIGID}>
      <Path d={outline} fill={colours[colour]} />
    </Svg>
  );
});
