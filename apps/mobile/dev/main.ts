import { createRoot } from 'react-dom/client';
import logoUrl from '../assets/logo.svg';

const MAX_PHONE_WIDTH = 700;

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');
const root = createRoot(rootElement);

document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href: logoUrl }));

// The desktop page loads this same URL in a phone-sized iframe.
if (window.innerWidth <= MAX_PHONE_WIDTH) {
  const { renderDevice } = await import('./device/render-device');
  renderDevice(root);
} else {
  const { renderDesktop } = await import('./desktop/render-desktop');
  renderDesktop(root);
}
