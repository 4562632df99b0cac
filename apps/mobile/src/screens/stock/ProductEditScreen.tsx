import { StackActions, useNavigation } from '@react-navigation/native';
import type { Product } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, PageScrollView, Text, TopBar } from '@/components';
import { QueryContent } from '@/features/errors/QueryContent';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { IdentityFields } from '@/features/products/form/IdentityFields';
import { PriceFields } from '@/features/products/form/PriceFields';
import { ShelfFields } from '@/features/products/form/ShelfFields';
import { useProductForm } from '@/features/products/form/useProductForm';
import { getProductByline } from '@/features/products/product-display';
import { useProduct } from '@/features/products/product-hooks';
import { ProductHeading } from '@/features/products/ProductHeading';
import { useAccount } from '@/features/session/AccountContext';
import { MissingProductState } from '@/features/stock/MissingProductState';
import { ProductRemovalRows } from '@/features/stock/ProductRemovalRows';
import type { ScreenProps } from '@/navigation/root-stack';

export function ProductEditScreen({ route }: ScreenProps<'ProductEdit'>): ReactNode {
  const { t } = useTranslation();
  const query = useProduct(route.params.productId);
  return (
    <Page>
      <TopBar title={t('products.edit')} dismissal="close" />
      <QueryContent query={query}>
        {(product) => (product ? <ProductEditForm product={product} /> : <MissingProductState />)}
      </QueryContent>
    </Page>
  );
}

function ProductEditForm({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useAccount();
  const { form, save } = useProductForm({ product, onSaved: returnToDetail });
  const { allowNavigation, promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);

  function returnToDetail(): void {
    allowNavigation();
    navigation.goBack();
  }

  function returnToHome(): void {
    allowNavigation();
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <PageScrollView
      footer={<Button label={t('common.saveChanges')} isBusy={save.isBusy} onPress={save.run} />}
    >
      {isAdmin ? (
        <>
          <IdentityFields form={form} isNewProduct={false} />
          <PriceFields form={form} />
          <ShelfFields form={form} product={product} />
          <ProductRemovalRows
            product={product}
            onArchived={() => navigation.goBack()}
            onDeleted={returnToHome}
          />
        </>
      ) : (
        <>
          <ProductHeading product={product} details={getProductByline(product)} />
          <ShelfFields form={form} product={product} />
          <Text variant="secondary" color="textSecondary">
            {t('products.form.staffHint')}
          </Text>
        </>
      )}
      {promptSheet}
    </PageScrollView>
  );
}
