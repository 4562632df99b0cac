import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import type { ScanInput } from './useScanInput';

export function TorchButton({ scanInput }: { scanInput: ScanInput }): ReactNode {
  const { t } = useTranslation();
  const { camera, isTorchOn, toggleTorch } = scanInput;
  if (camera.state !== 'ready' || !camera.hasTorch) return null;
  return (
    <IconButton
      icon={Flashlight}
      label={t(isTorchOn ? 'scanning.torchOff' : 'scanning.torchOn')}
      variant={isTorchOn ? 'selected' : 'raised'}
      onPress={toggleTorch}
    />
  );
}
