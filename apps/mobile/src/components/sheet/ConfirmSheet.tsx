import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsShortWindow } from '@/theme';
import { Button, ButtonRow } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';
import type { SheetProps } from './SheetPanel';

interface ConfirmSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet when its action has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  errorMessage?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isBusy,
  errorMessage,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const confirmButton = (
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'destructive' : 'primary'}
      isBusy={isBusy}
      onPress={onConfirm}
    />
  );
  const cancelButton = (
    <Button
      label={cancelLabel ?? t('common.cancel')}
      variant="secondary"
      onPress={sheetProps.onClose}
    />
  );
  const footer = (
    <>
      {!!errorMessage && <Notice tone="error" message={errorMessage} />}
      {isShortWindow ? (
        <ButtonRow>
          {cancelButton}
          {confirmButton}
        </ButtonRow>
      ) : (
        <>
          {confirmButton}
          {cancelButton}
        </>
      )}
    </>
  );
  return (
    <BottomSheet {...sheetProps} footer={footer}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </BottomSheet>
  );
}
