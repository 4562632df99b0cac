import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Search from 'lucide-react-native/icons/search';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, ButtonRow, Page, Text, TopBar } from '@/components';
import { createThemedStyles, radii, spacing, useIsShortWindow } from '@/theme';
import { CameraPreview } from './CameraPreview';
import { HardwareScannerInput } from './HardwareScannerInput';
import { TorchButton } from './TorchButton';
import type { ScanInput } from './useScanInput';
import { ViewfinderFrame } from './ViewfinderFrame';

interface FullScreenViewfinderProps extends PropsWithChildren {
  scanInput: ScanInput;
  onTypeCode: () => void;
  onSearch: () => void;
  /** A button below the others. */
  extraAction: ReactNode;
}

/** `children` is the result of a scan, which replaces the buttons. */
export function FullScreenViewfinder({
  scanInput,
  onTypeCode,
  onSearch,
  extraAction,
  children,
}: FullScreenViewfinderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const frameWidth = Math.min(300, Math.round(window.width * 0.72));
  const isShortWindow = useIsShortWindow();
  const hasRoomForFrame = !children || !isShortWindow;

  return (
    <Page>
      <CameraPreview scanInput={scanInput} />
      {scanInput.isListening && <HardwareScannerInput onScan={scanInput.submitScannerText} />}
      <TopBar dismissal="close">
        <TorchButton scanInput={scanInput} />
      </TopBar>
      <View style={styles.target}>
        {hasRoomForFrame && (
          <>
            <Text role="heading" variant="figure" style={styles.prompt}>
              {t('scanning.scanBarcode')}
            </Text>
            <ViewfinderFrame
              width={frameWidth}
              height={Math.round(frameWidth * 0.54)}
              recentScanStore={scanInput.recentScanStore}
            />
          </>
        )}
      </View>
      {children || (
        <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.md }]}>
          <ButtonRow>
            <Button
              variant="secondary"
              icon={KeyboardIcon}
              label={t('scanning.typeCode')}
              onPress={onTypeCode}
            />
            <Button
              variant="secondary"
              icon={Search}
              label={t('common.search')}
              onPress={onSearch}
            />
          </ButtonRow>
          {extraAction}
        </View>
      )}
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingBottom: 64,
  },
  prompt: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.scrim,
  },
  actions: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));
