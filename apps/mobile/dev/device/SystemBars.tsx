import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** The status bar and the home indicator, drawn over the app's safe-area insets. */
export function SystemBars(): ReactElement {
  const isOnline = useStore(window.deviceControls.store, (state) => state.isOnline);
  const NetworkIcon = isOnline ? Wifi : Plane;
  return (
    <>
      <div className="status-bar" aria-hidden>
        <NetworkIcon color="white" size={17} />
        <BatteryFull color="white" size={21} />
      </div>
      <div className="home-indicator" aria-hidden />
    </>
  );
}
