import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../../src/App';
import { controls } from './sharedState';

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const CLASSIC_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_HEIGHT = 780;

/** The app under a status bar, with the safe-area insets of a phone of the window's size. */
export function Phone({ adapters }) {
  const { width, height } = useWindowDimensions();
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS;
  const NetworkIcon = useStore(controls, state => state.isAirplaneMode)
    ? Plane
    : Wifi;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <App adapters={adapters} />
        <div aria-hidden className="status-bar" style={{ height: insets.top }}>
          <span>9:41</span>
          <NetworkIcon size={16} color="white" />
          <BatteryFull size={20} color="white" />
        </div>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
