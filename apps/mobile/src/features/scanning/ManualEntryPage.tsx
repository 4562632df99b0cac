import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, EmptyState, IconButton, Page, PageScrollView, TopBar } from '@/components';
import { CodeEntryForm } from './CodeEntryForm';
import { HardwareScannerInput } from './HardwareScannerInput';
import type { CameraProblem } from './useCameraAccess';
import { useCameraRemedy } from './useCameraRemedy';
import type { ScanInput } from './useScanInput';

interface ManualEntryPageProps extends PropsWithChildren {
  scanInput: ScanInput;
  problem: CameraProblem;
  onSearch: () => void;
  /** A button below the camera's remedy. */
  extraAction: ReactNode;
}

/** The scanner without a camera. `children`, the card of an unknown code, replaces the controls. */
export function ManualEntryPage({
  scanInput,
  problem,
  onSearch,
  extraAction,
  children,
}: ManualEntryPageProps): ReactNode {
  const { t } = useTranslation();
  const remedy = useCameraRemedy(scanInput.camera);
  const [isTyping, setIsTyping] = useState(false);
  const isFirstRequest = problem === 'undetermined';
  const codeEntryForm = (
    <CodeEntryForm
      submitLabel={t('scanning.lookUp')}
      submitVariant={isFirstRequest ? 'secondary' : 'primary'}
      onCode={(code) => {
        Keyboard.dismiss();
        setIsTyping(false);
        scanInput.submitCode(code);
      }}
      onFocusChange={setIsTyping}
    />
  );

  return (
    <Page>
      {scanInput.isListening && !isTyping && (
        <HardwareScannerInput onScan={scanInput.submitScannerText} />
      )}
      <TopBar title={t('scanning.title')} dismissal="close">
        <IconButton icon={Search} label={t('common.search')} onPress={onSearch} />
      </TopBar>
      <PageScrollView footer={!children && codeEntryForm}>
        {children ? (
          <EmptyState
            icon={SearchX}
            title={t('common.noMatches')}
            message={t('scanning.unknownCodeHint')}
          />
        ) : (
          <EmptyState
            icon={isFirstRequest ? Camera : CameraOff}
            title={t(`scanning.cameraProblems.${problem}.title`)}
            message={t(`scanning.cameraProblems.${problem}.message`)}
          >
            {remedy && <Button variant={isFirstRequest ? 'primary' : 'secondary'} {...remedy} />}
            {extraAction}
          </EmptyState>
        )}
      </PageScrollView>
      {children}
    </Page>
  );
}
