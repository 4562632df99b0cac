import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DeviceControls } from '../device/device-controls';
import { ScanForm } from './ScanForm';
import { SegmentedControl } from './SegmentedControl';

export function ControlPanel({ controls }: { controls: DeviceControls }): ReactElement {
  const state = useStore(controls.store);
  const lastSharedItem = state.sharedItems.at(-1);
  return (
    <>
      {state.cameraSource === 'simulated' && <ScanForm controls={controls} />}
      <SegmentedControl
        label="Network"
        value={state.isOnline ? 'online' : 'offline'}
        labelsByValue={{ online: 'Online', offline: 'Offline' }}
        onChange={(value) => controls.setOnline(value === 'online')}
      />
      <SegmentedControl
        label="Camera"
        value={state.cameraSource}
        labelsByValue={{ simulated: 'Simulated', webcam: 'Webcam', none: 'None' }}
        onChange={controls.setCameraSource}
      />
      <SegmentedControl
        label="Camera permission"
        value={state.cameraPermission}
        labelsByValue={{ granted: 'Allowed', undetermined: 'Ask', denied: 'Denied' }}
        onChange={controls.setCameraPermission}
      />
      <SegmentedControl
        label="Text size"
        value={state.fontScale === 1 ? 'default' : 'large'}
        labelsByValue={{ default: '100%', large: '130%' }}
        onChange={(value) => controls.store.setState({ fontScale: value === 'large' ? 1.3 : 1 })}
      />
      {state.settingsOpenCount > 0 && state.cameraPermission === 'denied' && (
        <p className="hint">The app opened the system settings. Choose Allowed to return to it.</p>
      )}
      {lastSharedItem && (
        <div>
          <h3 className="caption">Last shared</h3>
          <pre>{lastSharedItem.type === 'text' ? lastSharedItem.text : lastSharedItem.name}</pre>
        </div>
      )}
    </>
  );
}
