import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import './components/load_fonts';
import { enableScreens } from 'react-native-screens';
import App from './App';

// On by default on phones. In a browser it takes the tabs that are not in view out of the page's layout and tab order.
enableScreens();

registerRootComponent(App);
