import './src/services/platform/hermesPolyfills';
import { AppRegistry } from 'react-native';
import { App } from './src/App';
import { registerBackgroundWork } from './src/services/push/backgroundWork';

registerBackgroundWork();
AppRegistry.registerComponent('Bulkhead', () => App);
