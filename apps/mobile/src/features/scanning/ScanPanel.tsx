import CameraOff from 'lucide-react-native/icons/camera-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { HStack, Icon, Text, TextButton, VStack } from '@/components';
import {
  ColorSchemeContext,
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useIsShortWindow,
} from '@/theme';
import { CameraPreview } from './CameraPreview';
import { TorchButton } from './TorchButton';
import { useCameraRemedy } from './useCameraRemedy';
import type { ScanInput } from './useScanInput';
import { ViewfinderFrame } from './ViewfinderFrame';

interface ScanPanelProps extends PropsWithChildren {
  scanInput: ScanInput;
}

/** A camera card for continuous scanning. `children` is an icon button below the torch. */
export function ScanPanel(props: ScanPanelProps): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <ScanPanelContent {...props} />
    </ColorSchemeContext>
  );
}

function ScanPanelContent({ scanInput, children }: ScanPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const remedy = useCameraRemedy(scanInput.camera);
  const { state } = scanInput.camera;
  const minHeight = useIsShortWindow() ? 116 : 160;

  return (
    <View style={[styles.panel, { minHeight }]}>
      <CameraPreview scanInput={scanInput} />
      <View style={styles.center}>
        {state === 'ready' && (
          <ViewfinderFrame
            width={Math.min(230, Math.round(window.width * 0.56))}
            height={Math.round(minHeight * 0.72)}
            recentScanStore={scanInput.recentScanStore}
          />
        )}
        {state !== 'ready' && state !== 'loading' && (
          <>
            <HStack gap="sm">
              <Icon source={CameraOff} size={18} color="textSecondary" />
              <Text variant="rowTitle" style={styles.problem}>
                {t(`scanning.cameraProblems.${state}.title`)}
              </Text>
            </HStack>
            {remedy && <TextButton {...remedy} />}
          </>
        )}
      </View>
      <VStack gap="sm">
        <TorchButton scanInput={scanInput} />
        {children}
      </VStack>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  center: { flex: 1, alignItems: 'center', paddingLeft: spacing.lg },
  problem: { flexShrink: 1 },
}));
