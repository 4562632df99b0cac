import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, PageScrollView, TopBar } from '@/components';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { IdentityFields } from '@/features/products/form/IdentityFields';
import { PriceFields } from '@/features/products/form/PriceFields';
import { ShelfFields } from '@/features/products/form/ShelfFields';
import { useProductForm } from '@/features/products/form/useProductForm';
import type { ScreenProps } from '@/navigation/root-stack';

export function ProductCreateScreen({
  route,
  navigation,
}: ScreenProps<'ProductCreate'>): ReactNode {
  const { t } = useTranslation();
  const { form, save } = useProductForm({ initialCode: route.params?.code, onSaved: openProduct });
  const { allowNavigation, promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);

  function openProduct(productId: string): void {
    allowNavigation();
    navigation.replace('ProductDetail', { productId });
  }

  return (
    <Page>
      <TopBar title={t('products.new')} dismissal="close" />
      <PageScrollView
        footer={<Button label={t('products.save')} isBusy={save.isBusy} onPress={save.run} />}
      >
        <IdentityFields form={form} isNewProduct />
        <PriceFields form={form} />
        <ShelfFields form={form} />
      </PageScrollView>
      {promptSheet}
    </Page>
  );
}
