import type { Root } from 'react-dom/client';
import { parseDeviceOptions } from '../device/device-options';
import { DesktopPage } from './DesktopPage';
import './desktop.css';

export function renderDesktop(root: Root): void {
  root.render(<DesktopPage initialOptions={parseDeviceOptions(window.location.search)} />);
}
