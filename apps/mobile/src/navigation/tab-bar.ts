import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import type { IconSource } from '@/components';
import type { HomeTabParams } from './root-stack';

export const HOME_TABS: { name: keyof HomeTabParams; icon: IconSource }[] = [
  { name: 'Stock', icon: LibraryBig },
  { name: 'Orders', icon: Package },
  { name: 'Counts', icon: ClipboardCheck },
  { name: 'Settings', icon: Settings },
];

export interface TabBarProps {
  activeTabName: string | undefined;
  onTabPress: (tabName: keyof HomeTabParams) => void;
  /** Without it, the Scan button is hidden. */
  onScanPress: (() => void) | undefined;
}
