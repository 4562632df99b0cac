import { useState, type ReactElement } from 'react';
import logoUrl from '../../assets/logo.svg';
import { buildDeviceUrl, type DeviceOptions } from '../device/device-options';
import { SegmentedControl } from './SegmentedControl';
import { SimulatedPhone, type PhoneSize } from './SimulatedPhone';

export function DesktopPage({ initialOptions }: { initialOptions: DeviceOptions }): ReactElement {
  const [options, setOptions] = useState(initialOptions);
  const [size, setSize] = useState<PhoneSize>('medium');
  const [hasSecondDevice, setHasSecondDevice] = useState(false);

  function updateOptions(changes: Partial<DeviceOptions>): void {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    window.history.replaceState(null, '', buildDeviceUrl(nextOptions));
  }

  return (
    <div className="desktop">
      <aside className="sidebar">
        <h1>
          <img src={logoUrl} alt="" />
          Spineout
        </h1>
        <p className="hint">
          The phone app, with a simulated camera and network. The demo logins are in the terminal.
        </p>
        <SegmentedControl
          label="Platform"
          value={options.platform}
          labelsByValue={{ ios: 'iOS', android: 'Android' }}
          onChange={(platform) => updateOptions({ platform })}
        />
        <SegmentedControl
          label="Screen"
          value={size}
          labelsByValue={{ small: 'Small', medium: 'Medium', large: 'Large' }}
          onChange={setSize}
        />
        <SegmentedControl
          label="Language and region"
          value={options.locale}
          labelsByValue={{ 'en-US': 'US', 'en-GB': 'UK', 'ja-JP': 'Japan' }}
          onChange={(locale) => updateOptions({ locale })}
        />
        <SegmentedControl
          label="Server"
          value={options.server}
          labelsByValue={{ real: 'Real', fake: 'Fake' }}
          onChange={(server) => updateOptions({ server })}
        />
        {options.server === 'fake' && (
          <p className="hint">
            Sign in as admin@example.com or staff@example.com with any password. Each device has its
            own store, which resets when the app restarts.
          </p>
        )}
        <button type="button" onClick={() => setHasSecondDevice(!hasSecondDevice)}>
          {hasSecondDevice ? 'Close the second device' : 'Open a second device'}
        </button>
      </aside>
      <main className="devices">
        <SimulatedPhone title="First device" options={options} size={size} />
        {hasSecondDevice && (
          <SimulatedPhone
            title="Second device"
            options={{ ...options, device: `${options.device}-2` }}
            size={size}
          />
        )}
      </main>
    </div>
  );
}
