import { useNavigation } from '@react-navigation/native';
import { nullableTextSchema, requiredTextSchema } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import { z } from 'zod';
import {
  BottomSheet,
  FormInput,
  PickerField,
  PickerSheet,
  Text,
  useSheet,
  type PickerOption,
  type SheetProps,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { joinDetails } from '@/features/format/join-details';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useLocations, useProductCounts } from '@/features/products/product-hooks';
import { useSession } from '@/features/session/SessionContext';
import { useCounts } from '../count-hooks';

const formSchema = z.object({ name: requiredTextSchema, scopeLocation: nullableTextSchema });

export function StartCountSheet(sheetProps: SheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomSheet {...sheetProps} title={t('counts.start.title')}>
      <StartCountForm
        onStarted={(countId) => {
          sheetProps.onClose();
          navigation.navigate('CountSession', { countId });
        }}
      />
    </BottomSheet>
  );
}

function StartCountForm({ onStarted }: { onStarted: (countId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const scopeSheet = useSheet();
  const scopeOptions = useScopeOptions();
  const formatDefaultName = (location: string | null): string =>
    location === null
      ? t('counts.start.fullCountName')
      : t('counts.start.locationCountName', { location });
  const form = useSchemaForm(formSchema, { name: formatDefaultName(null), scopeLocation: null });
  const scopeLocation = useWatch({ control: form.control, name: 'scopeLocation' });

  const start = useAction(
    form.handleSubmit(async (values) => {
      const id = uuidV7();
      await executeMutations([{ table: 'counts', op: 'insert', payload: { id, ...values } }]);
      onStarted(id);
    }),
    'inline',
  );

  function changeScope(location: string | null): void {
    const hasDefaultName = form.getValues('name') === formatDefaultName(scopeLocation);
    if (hasDefaultName) form.setValue('name', formatDefaultName(location));
    form.setValue('scopeLocation', location);
  }

  return (
    <>
      <Text color="textSecondary">{t('counts.start.hint')}</Text>
      <PickerField
        label={t('counts.start.scope')}
        valueText={scopeLocation ?? t('counts.allProducts')}
        onPress={scopeSheet.open}
      />
      <FormInput
        form={form}
        name="name"
        label={t('counts.start.name')}
        enterKeyHint="go"
        selectTextOnFocus
        onSubmitEditing={() => start.run()}
      />
      <SubmitButton label={t('counts.start.submit')} action={start} />
      <PickerSheet
        {...scopeSheet.props}
        title={t('counts.start.scope')}
        options={scopeOptions}
        value={scopeLocation}
        onChange={changeScope}
      />
    </>
  );
}

function useScopeOptions(): PickerOption<string | null>[] {
  const { t } = useTranslation();
  const occupiedScopes = useCounts().data?.unfinished.map((count) => count.scopeLocation) ?? [];
  const allProducts = { location: null, productCount: useProductCounts(null)?.all ?? 0 };
  return [allProducts, ...useLocations()].map(({ location, productCount }) => ({
    value: location,
    label: location ?? t('counts.allProducts'),
    description: joinDetails(
      t('common.titleCount', { count: productCount }),
      occupiedScopes.includes(location) && t('counts.start.scopeInUse'),
    ),
  }));
}
