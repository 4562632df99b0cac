import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DeviceStore } from '../device/device-store';
import { FORCED_FAILURES } from '../fake-server';
import { SegmentedControl } from './SegmentedControl';

export function FakeServerControls({ store }: { store: DeviceStore }): ReactElement {
  const { subscriptionStatus, forcedFailure } = useStore(store);

  function selectFailure(name: string): void {
    store.setState({ forcedFailure: FORCED_FAILURES.find((failure) => failure === name) ?? null });
  }

  return (
    <>
      <SegmentedControl
        label="Subscription"
        value={subscriptionStatus}
        labelsByValue={{ active: 'Active', grace: 'Grace', inactive: 'Inactive' }}
        onChange={(status) => store.setState({ subscriptionStatus: status })}
      />
      <label>
        <span className="caption">Forced failure</span>
        <select
          value={forcedFailure ?? 'none'}
          onChange={(event) => selectFailure(event.target.value)}
        >
          {['none', ...FORCED_FAILURES].map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </>
  );
}
