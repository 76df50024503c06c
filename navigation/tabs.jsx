import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/home';
import { useSession } from '../state/diary_hooks';
import { useWording } from '../state/use_wording';
import { deferredPart } from './deferred_part';
import { tabScenes } from './scenes';
import { screenLayout } from './screen_layout';
import { tabBar } from './tab_bar';

const Tab = createBottomTabNavigator();

const SCREENS = {
  Home: HomeScreen,
  Peaks: deferredPart('PeaksList'),
  Map: deferredPart('MapScreen'),
  Diary: deferredPart('DiaryList'),
  Settings: deferredPart('SettingsScreen'),
};

export function Tabs() {
  const { t } = useWording();
  return (
    <Tab.Navigator
      initialRouteName={useSession() ? 'Home' : 'Peaks'}
      backBehavior="history"
      layout={tabScenes}
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(SCREENS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: t(`tabs.${name.toLowerCase()}`) }} />
      ))}
    </Tab.Navigator>
  );
}
