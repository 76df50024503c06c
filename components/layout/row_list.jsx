import { memo, startTransition, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { afterPaint } from '../hooks/after_paint';

const ROWS_PER_STEP = 5;
const ROWS_PER_BLOCK = 15;
/** From the top of the view. Three hold all 39 peaks. */
const BLOCKS_AHEAD = 3;
const BLOCKS_KEPT = 6;

const Row = memo(function Row({ renderRow, item, index }) {
  return renderRow(item, index);
});

/** Not reset while rendering, since React forgets such a reset when a transition is waiting. */
function useStateUntilChanged(subject, initial) {
  // A subject that comes back starts afresh too.
  const turn = useMemo(() => ({ subject }), [subject]);
  const [kept, keep] = useState(null);
  return [kept?.turn === turn ? kept.value : initial, (value) => keep({ turn, value })];
}

/** The block that is `offset` down a list whose blocks have these heights. */
function blockAt(offset, heights) {
  let block = 0;
  for (let foot = heights[0]; foot <= offset; foot += heights[block]) block += 1;
  return block;
}

/** A block that is far from the view gives up its rows, and keeps their room. */
function Block({ isFar, onHeight, children }) {
  const [height, setHeight] = useState();
  function measure({ nativeEvent: { layout } }) {
    setHeight(layout.height);
    onHeight(layout.height);
  }
  return (
    <View onLayout={measure} style={isFar && { height }}>
      {!isFar && children}
    </View>
  );
}

/**
 * A scrolling list of `items` between a `header` and a `footer`. A tap waits only for the
 * `rowsInView`; those below follow in steps that give way to taps. When `subject` changes, it starts again at the top.
 *
 * Not a FlatList, which in a browser never learns that a row has moved, and can then go on to draw a whole diary.
 */
export function RowList({ items, keyField = 'id', renderRow, rowsInView, subject, header, footer, onScroll, ...rest }) {
  const [drawn, setDrawn] = useStateUntilChanged(subject, rowsInView);
  const [topBlock, setTopBlock] = useStateUntilChanged(subject, 0);
  const wanted = Math.min(items.length, Math.max((topBlock + BLOCKS_AHEAD) * ROWS_PER_BLOCK, 2 * rowsInView));
  const scroller = useRef(null);
  const heights = useRef([]);
  // Scrolling forces a layout, which a new list is spared. Not its offset, which reads as 0 while it is hidden.
  const hasScrolled = useRef(false);

  useEffect(() => {
    if (drawn < wanted) return afterPaint(() => startTransition(() => setDrawn(drawn + ROWS_PER_STEP)));
  }, [drawn, wanted, setDrawn]);

  useEffect(() => {
    if (hasScrolled.current) scroller.current.scrollTo({ y: 0, animated: false });
  }, [subject]);

  function follow(event) {
    onScroll?.(event);
    hasScrolled.current = true;
    const block = blockAt(event.nativeEvent.contentOffset.y, heights.current);
    if (block !== topBlock) setTopBlock(block);
  }

  const shown = items.slice(0, drawn);
  const blocks = Array.from({ length: Math.ceil(shown.length / ROWS_PER_BLOCK) }, (_, block) => {
    const first = block * ROWS_PER_BLOCK;
    return (
      <Block
        key={block}
        isFar={Math.abs(block - topBlock) > BLOCKS_KEPT}
        onHeight={(height) => (heights.current[block] = height)}
      >
        {shown.slice(first, first + ROWS_PER_BLOCK).map((item, place) => (
          <Row key={item[keyField]} renderRow={renderRow} item={item} index={first + place} />
        ))}
      </Block>
    );
  });

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" scrollEventThrottle={50} onScroll={follow} {...rest}>
      {header}
      {blocks}
      {shown.length === items.length && footer}
    </ScrollView>
  );
}
