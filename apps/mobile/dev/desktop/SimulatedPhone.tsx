import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { DeviceControls } from '../device/device-controls';
import { buildDeviceUrl, type DeviceOptions } from '../device/device-options';
import { ControlPanel } from './ControlPanel';
import { FakeServerControls } from './FakeServerControls';

const PHONE_DIMENSIONS = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

export type PhoneSize = keyof typeof PHONE_DIMENSIONS;

interface SimulatedPhoneProps {
  title: string;
  options: DeviceOptions;
  size: PhoneSize;
}

export function SimulatedPhone({ title, options, size }: SimulatedPhoneProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<DeviceControls>();

  useEffect(() => {
    const iframe = iframeRef.current;
    const readControls = (): void => setControls(iframe?.contentWindow?.deviceControls);
    iframe?.addEventListener('deviceready', readControls);
    return () => iframe?.removeEventListener('deviceready', readControls);
  }, []);

  return (
    <section className="device" aria-label={title}>
      <iframe
        ref={iframeRef}
        className="phone"
        data-size={size}
        data-platform={options.platform}
        title={title}
        src={buildDeviceUrl(options)}
        {...PHONE_DIMENSIONS[size]}
      />
      <div className="control-panel">
        <h2>{title}</h2>
        {controls && <ControlPanel controls={controls} />}
        {controls && options.server === 'fake' && <FakeServerControls store={controls.store} />}
        <button type="button" onClick={() => iframeRef.current?.contentWindow?.location.reload()}>
          Restart the app
        </button>
      </div>
    </section>
  );
}
