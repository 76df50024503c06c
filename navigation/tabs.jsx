import { faBook } from '@fortawesome/free-solid-svg-icons/faBook';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faMountain } from '@fortawesome/free-solid-svg-icons/faMountain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/controls/icon';
import { colours, fonts } from '../components/theme';
import { HomeScreen } from '../screens/home';
import { useSession } from '../state/diary_hooks';
import { useWording } from '../state/use_wording';
import { screenLayout } from './screen_layout';
import { deferredPart } from './deferred_part';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Home', icon: faHouse, component: HomeScreen },
  { name: 'Peaks', icon: faMountain, component: deferredPart('PeaksList') },
  { name: 'Map', icon: faMapLocationDot, component: deferredPart('MapScreen') },
  { name: 'Diary', icon: faBook, component: deferredPart('DiaryList') },
  { name: 'Settings', icon: faGear, component: deferredPart('SettingsScreen') },
];

// Like the system's own tab bars, this one keeps its text size: five larger labels would not fit.
const TabLabel = ({ focused, children }) => (
  <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, focused && styles.focused]}>
    {children}
  </Text>
);

export function Tabs() {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName={useSession() ? 'Home' : 'Peaks'}
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarLabel: TabLabel,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: 56 + bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => {
        const id = name.toLowerCase();
        const options = {
          title: t(`tabs.${id}`),
          tabBarAccessibilityLabel: t(`tabs.${id}`),
          tabBarButtonTestID: `tab-${id}`,
          tabBarIcon: ({ focused }) => <Icon shape={icon} size={24} colour={focused ? 'teal' : 'rock'} />,
        };
        return <Tab.Screen key={name} name={name} component={component} options={options} />;
      })}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { marginHorizontal: -6, maxWidth: 72, fontFamily: fonts.regular, fontSize: 12, color: colours.muted },
  focused: { fontFamily: fonts.bold, color: colours.navy },
});
