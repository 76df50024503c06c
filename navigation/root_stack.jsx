import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Toast } from '../components/sheets/toast';
import { Underlay } from '../components/sheets/underlay';
import { colours, PAGE_TITLE } from '../components/theme';
import { announceLanguage } from '../device/language';
import { removeSharedFiles } from '../device/shared_files';
import { findPeak } from '../rules/catalogue.js';
import { WelcomeScreen } from '../screens/welcome';
import { useSession } from '../state/diary_hooks';
import { useOverlays } from '../state/overlays';
import { account } from '../state/services';
import { useSettings } from '../state/settings';
import { awaitedAddress } from '../state/use_sign_in';
import { useWording } from '../state/use_wording';
import { stackScenes } from './scenes';
import { screenLayout } from './screen_layout';
import { deferredPart } from './deferred_part';
import { links } from './links';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();
const PeakPage = deferredPart('PeakPage');
const AchievementsList = deferredPart('AchievementsList');
const SharePage = deferredPart('SharePage');
const AddManyPage = deferredPart('AddManyPage');
const OverlayHost = deferredPart('OverlayHost', { quiet: true });

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colours.navy,
    background: colours.ground,
    text: colours.ink,
    border: colours.rule,
  },
};
const HEADER = { headerBackButtonDisplayMode: 'minimal', headerTitleStyle: PAGE_TITLE };

// A newcomer's link waits behind Welcome. These two ask for no screen in particular, so a guest still starts on Peaks.
const WAYS_IN = /^\/?(sign-in)?(\?|$)/;
const LINKING = {
  ...links,
  getStateFromPath(path, config) {
    const isNewcomer = !account.store.getState().session && !useSettings.getState().guest;
    return isNewcomer && WAYS_IN.test(path) ? undefined : getStateFromPath(path, config);
  },
};

function Screens() {
  const { t, localText } = useWording();
  const isSignedIn = Boolean(useSession());
  // An exported diary must not stay in the cache once its account has left the phone.
  useEffect(() => {
    if (!isSignedIn) removeSharedFiles().catch(() => {});
  }, [isSignedIn]);
  const isGuest = useSettings((settings) => settings.guest);
  const bare = { headerShown: false, title: t('app.name') };
  const peakTitle = ({ route }) => ({ title: localText(findPeak(route.params?.id) ?? {}, 'name') ?? t('climb.peak') });

  return (
    <Stack.Navigator
      layout={stackScenes}
      screenOptions={HEADER}
      screenLayout={screenLayout}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {isSignedIn || isGuest ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} options={bare} />
          <Stack.Screen name="Peak" component={PeakPage} options={peakTitle} />
          <Stack.Screen name="Achievements" component={AchievementsList} options={{ title: t('badges.title') }} />
          <Stack.Screen name="ShareCard" component={SharePage} options={{ title: t('share.title') }} />
          <Stack.Screen name="AddMany" component={AddManyPage} options={{ title: t('many.title') }} />
          {!isSignedIn && <Stack.Screen name="SignIn" component={WelcomeScreen} options={bare} />}
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={bare} />
      )}
    </Stack.Navigator>
  );
}

function UnderOverlays({ children }) {
  return <Underlay covered={useOverlays(({ sheet, dialog }) => Boolean(sheet || dialog))}>{children}</Underlay>;
}

export function RootStack() {
  const language = useSettings((settings) => settings.language);
  useEffect(() => announceLanguage(language), [language]);
  const navigation = useNavigationContainerRef();

  // A guest's app may have been closed while they read the mail with their code.
  function resumeSignIn() {
    if (awaitedAddress() && navigation.getRootState().routeNames.includes('SignIn')) navigation.navigate('SignIn');
  }

  return (
    <>
      <UnderOverlays>
        <NavigationContainer ref={navigation} onReady={resumeSignIn} theme={THEME} linking={LINKING}>
          <Screens />
        </NavigationContainer>
      </UnderOverlays>
      <OverlayHost />
      <Toast />
    </>
  );
}
