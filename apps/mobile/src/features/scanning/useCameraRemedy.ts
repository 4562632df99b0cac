import { useTranslation } from 'react-i18next';
import type { TextAction } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useServices } from '@/platform/ServicesContext';
import type { CameraAccess } from './useCameraAccess';

/** Returns the action that can make the camera usable, if there is one. */
export function useCameraRemedy(cameraAccess: CameraAccess): TextAction | null {
  const { t } = useTranslation();
  const { camera } = useServices();
  const openSettings = useAction(camera.openSystemSettings);

  switch (cameraAccess.state) {
    case 'undetermined':
      return { label: t('scanning.allowCamera'), onPress: cameraAccess.requestPermission };
    case 'denied':
      return { label: t('scanning.openSettings'), onPress: openSettings.run };
    case 'failed':
      return { label: t('common.retry'), onPress: cameraAccess.retry };
    default:
      return null;
  }
}
