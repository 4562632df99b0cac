import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ButtonRow, Notice, Text } from '@/components';
import { joinDetails } from '@/features/format/join-details';
import { PriceRow } from './form/PriceFields';
import { TitleFields } from './form/TitleFields';
import { useBookPrefill } from './form/useBookPrefill';
import { useProductForm } from './form/useProductForm';

interface QuickCreateSheetProps {
  /** The unknown code. The sheet is open while this is not null. */
  code: string | null;
  location?: string | null;
  onClose: () => void;
  onCreated: () => void;
}

/** Creates a product from its essential fields, without leaving a count or an order. */
export function QuickCreateSheet({ code, ...formProps }: QuickCreateSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={code !== null}
      onClose={formProps.onClose}
      title={t('scanning.unknownCode')}
    >
      {code !== null && <QuickCreateForm key={code} code={code} {...formProps} />}
    </BottomSheet>
  );
}

function QuickCreateForm({
  code,
  location,
  onClose,
  onCreated,
}: QuickCreateSheetProps & { code: string }): ReactNode {
  const { t } = useTranslation();
  const { form, save } = useProductForm({
    initialCode: code,
    initialLocation: location,
    onSaved: onCreated,
  });
  const prefillStatus = useBookPrefill(form, true);
  const codeErrorMessage = form.formState.errors.code?.message;

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {joinDetails(
          code,
          prefillStatus !== 'none' && t(`products.form.codeHints.${prefillStatus}`),
        )}
      </Text>
      <TitleFields form={form} nextName="retailPrice" />
      <PriceRow form={form} />
      {codeErrorMessage !== undefined && <Notice tone="error" message={codeErrorMessage} />}
      <ButtonRow>
        <Button variant="secondary" label={t('common.skip')} onPress={onClose} />
        <Button icon={Plus} label={t('products.create')} isBusy={save.isBusy} onPress={save.run} />
      </ButtonRow>
    </>
  );
}
