// In a browser these stand in for the navigators' own views, which are only imitations of the native ones there, and
// restyle or lay out a whole screen each time that it comes back.
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pane } from '../components/layout/pane';
import { PageHeader } from './page_header.web';
import { tabBar } from './tab_bar';

function Scenes({ routes, current, descriptors }) {
  // A browser goes on laying out a hidden screen for as long as a caret is left in it.
  useLayoutEffect(() => () => getSelection().empty(), [current]);
  const scenes = routes.map(({ key }) => {
    const { options, navigation, render } = descriptors[key];
    return (
      <Pane key={key} isShown={key === current}>
        {options.headerShown !== false && <PageHeader title={options.title} onBack={navigation.goBack} />}
        {render()}
      </Pane>
    );
  });
  return <View style={styles.scenes}>{scenes}</View>;
}

const currentKey = ({ routes, index }) => routes[index].key;

/** A tab is first drawn when it is first visited. */
function VisitedTabs({ state, descriptors }) {
  const current = currentKey(state);
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  const routes = state.routes.filter(({ key }) => visited.includes(key));
  return <Scenes routes={routes} current={current} descriptors={descriptors} />;
}

export const tabScenes = ({ state, descriptors, navigation }) => (
  <>
    <VisitedTabs state={state} descriptors={descriptors} />
    {tabBar({ state, navigation })}
  </>
);

export const stackScenes = ({ state, descriptors }) => (
  <Scenes routes={state.routes} current={currentKey(state)} descriptors={descriptors} />
);

const styles = StyleSheet.create({
  scenes: { flex: 1 },
});
