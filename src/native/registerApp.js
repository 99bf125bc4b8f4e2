import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { name as appName } from '../../app.json';
import { App } from '../App';

export function registerApp(adapters) {
  function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App adapters={adapters} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appName, () => Root);
}
