import { faBook } from '@fortawesome/free-solid-svg-icons/faBook';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faMountain } from '@fortawesome/free-solid-svg-icons/faMountain';
import { memo } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/controls/icon';
import { Tappable } from '../components/controls/tappable';
import { colours, fonts } from '../components/theme';
import { useWording } from '../state/use_wording';

const ICONS = { Home: faHouse, Peaks: faMountain, Map: faMapLocationDot, Diary: faBook, Settings: faGear };

// VoiceOver has no word for a tab's role.
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const TabButton = memo(function TabButton({ name, isCurrent, navigate }) {
  const { t } = useWording();
  const id = name.toLowerCase();
  return (
    <Tappable
      testID={`tab-${id}`}
      role={TAB_ROLE}
      aria-selected={isCurrent}
      onPress={() => navigate(name)}
      style={styles.tab}
    >
      <Icon shape={ICONS[name]} size={24} colour={isCurrent ? 'teal' : 'rock'} />
      {/* Like the system's own tab bars, this one keeps its text size: five larger labels would not fit. */}
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, isCurrent && styles.current]}>
        {t(`tabs.${id}`)}
      </Text>
    </Tappable>
  );
});

/** The navigator's own bar redraws all five buttons, each with two icons, at every change of screen. */
function TabBar({ current, navigate }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {Object.keys(ICONS).map((name) => (
        <TabButton key={name} name={name} isCurrent={name === current} navigate={navigate} />
      ))}
    </View>
  );
}

export const tabBar = ({ state, navigation }) => (
  <TabBar current={state.routes[state.index].name} navigate={navigation.navigate} />
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 5,
    borderTopWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.white,
  },
  tab: { flex: 1, height: 55, alignItems: 'center', justifyContent: 'center', gap: 3 },
  // The longest Bulgarian label needs a little more than its fifth of a small screen.
  label: { marginHorizontal: -4, maxWidth: 72, fontFamily: fonts.regular, fontSize: 12, color: colours.muted },
  current: { fontFamily: fonts.bold, color: colours.navy },
});
