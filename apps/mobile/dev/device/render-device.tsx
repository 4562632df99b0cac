import type { Root } from 'react-dom/client';
import { App } from '@/App';
import { getDeviceLocale } from '../services/locale';
import { createPreviewServices } from '../services/preview-services';
import { connectFakeServer } from './connect-fake-server';
import { createDeviceControls } from './device-controls';
import { getStorageNamespace, parseDeviceOptions } from './device-options';
import { createDeviceStore } from './device-store';
import { connectFontScale } from './font-scale';
import { SystemBars } from './SystemBars';
import './device.css';

/** The preview's counterpart of index.js. */
export function renderDevice(root: Root): void {
  const options = parseDeviceOptions(window.location.search);
  const store = createDeviceStore(getStorageNamespace(options));
  const serverFetch = options.server === 'fake' ? connectFakeServer(store) : fetch;
  const services = createPreviewServices(options, store, serverFetch);

  document.documentElement.dataset.platform = options.platform;
  connectFontScale(store);
  window.deviceControls = createDeviceControls(store);
  window.frameElement?.dispatchEvent(new Event('deviceready'));

  function renderApp(languageTag: string): void {
    document.documentElement.lang = languageTag;
    root.render(
      <>
        <App services={{ ...services, locale: getDeviceLocale(languageTag) }} />
        <SystemBars />
      </>,
    );
  }

  renderApp(options.locale);
  store.subscribe(({ languageTag }, previousState) => {
    if (languageTag !== previousState.languageTag) renderApp(languageTag ?? options.locale);
  });
}
