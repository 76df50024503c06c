import { createContext, useContext, useRef } from 'react';
import { ScrollView, View } from 'react-native';

const MARGIN = 12;
/** Of something taller than this, only the foot is kept in view. */
const LINE = 56;

const FollowContext = createContext(() => {});

/** A ref for a view, and a function that tells the `FollowingScroll` around it whether to keep its foot in view. */
export function useKeptInView() {
  const follow = useContext(FollowContext);
  const view = useRef(null);
  return [view, (isKept) => follow(view, isKept)];
}

/** A scroll view that follows what is being typed, as the text grows and as the keyboard takes its room. */
export function FollowingScroll({ contentStyle, children, ...rest }) {
  const scroller = useRef(null);
  const content = useRef(null);
  const followed = useRef(null);
  const shown = useRef({ top: 0, height: Infinity });

  function reveal() {
    followed.current?.current?.measureLayout(content.current, (x, y, width, height) => {
      const foot = y + height + MARGIN;
      const top = Math.max(foot - shown.current.height, Math.min(shown.current.top, foot - MARGIN - LINE), 0);
      if (top !== shown.current.top) scroller.current?.scrollTo({ y: top, animated: false });
    });
  }

  function follow(view, isKept) {
    if (isKept) followed.current = view;
    else if (followed.current === view) followed.current = null;
    reveal();
  }

  function onLayout({ nativeEvent }) {
    shown.current.height = nativeEvent.layout.height;
    reveal();
  }

  function onScroll({ nativeEvent }) {
    shown.current.top = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={onLayout}
      onScroll={onScroll}
      onContentSizeChange={reveal}
      {...rest}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <FollowContext value={follow}>{children}</FollowContext>
      </View>
    </ScrollView>
  );
}
