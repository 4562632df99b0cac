import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { isCameraActive, type DeviceControls } from '../device/device-controls';

// The development book lookup has a record for this ISBN.
const SAMPLE_ISBN = '9780306406157';

export function ScanForm({ controls }: { controls: DeviceControls }): ReactElement {
  const [code, setCode] = useState(SAMPLE_ISBN);
  const canScan = useStore(controls.store, isCameraActive);
  return (
    <form action={() => controls.scanCode(code)}>
      <label>
        <span className="caption">Barcode</span>
        <input
          required
          inputMode="numeric"
          pattern="\d+"
          title="Digits only"
          value={code}
          onChange={(event) => setCode(event.target.value.trim())}
        />
      </label>
      <button type="submit" disabled={!canScan}>
        {canScan ? 'Scan this code' : 'Open the scanner to scan'}
      </button>
    </form>
  );
}
