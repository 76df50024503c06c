import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../controls/icon';
import { Tappable } from '../controls/tappable';
import { AppText } from '../controls/app_text';
import { useTextWidth } from '../hooks/use_text_width';
import { surfaces } from '../theme';

/** Two columns, or one where large text needs the room. */
export function TileGrid({ children }) {
  const minWidth = useTextWidth(132);
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { minWidth }]}>{tile}</View>
      ))}
    </View>
  );
}

export function TileCard({ icon, label, wide, ...rest }) {
  return (
    <Tappable aria-label={label} style={[styles.tile, wide && styles.wide]} {...rest}>
      <Icon shape={icon} size={wide ? 44 : 60} />
      <AppText kind="tile" centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export const tileShape = {
  ...surfaces.tile,
  flexGrow: 1,
  minHeight: 156,
  paddingHorizontal: 2,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 10,
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, flexBasis: '46%' },
  tile: tileShape,
  wide: { flexGrow: 0, minHeight: 88, flexDirection: 'row', gap: 16 },
  label: { flexShrink: 1, maxWidth: '100%' },
});
