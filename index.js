import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import './components/load_fonts';
import App from './App';

registerRootComponent(App);
