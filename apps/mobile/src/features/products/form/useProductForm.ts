import { generateInStoreCode, isSameLocation, type Mutation, type Product } from '@spineout/logic';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v7 as uuidV7 } from 'uuid';
import { useAction, type Action } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useInputSchemas } from '@/features/forms/useInputSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useLocations } from '../product-hooks';
import { buildProductUpdates } from '../product-mutations';
import { findProductByCode } from '../product-queries';
import {
  buildExistingProductValues,
  buildNewProductValues,
  createProductFormSchema,
  type ProductForm,
  type ProductFormOutput,
} from './product-form-schema';

interface ProductFormOptions {
  /** The product to edit. Without it, the form creates one. */
  product?: Product;
  initialCode?: string;
  initialLocation?: string | null;
  onSaved: (productId: string) => void;
}

export function useProductForm(options: ProductFormOptions): {
  form: ProductForm;
  save: Action<[]>;
} {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { database, executeMutations } = useSession();
  const formatters = useFormatters();
  const inputSchemas = useInputSchemas();
  const locations = useLocations();
  // Edits are compared with the row that the user saw, not with one that a sync brings meanwhile.
  const [product] = useState(options.product);

  const schema = useMemo(() => createProductFormSchema(t, inputSchemas), [t, inputSchemas]);
  const form = useSchemaForm(
    schema,
    product
      ? buildExistingProductValues(product, formatters)
      : {
          ...buildNewProductValues(options.initialCode, store.defaultTaxRate, formatters),
          location: options.initialLocation ?? '',
        },
  );

  /** Reuses the spelling of a known location, unless the user is respelling this product's. */
  function resolveLocation(location: string | null): string | null {
    if (product && isSameLocation(product.location, location)) return location;
    return (
      locations.find((known) => isSameLocation(known.location, location))?.location ?? location
    );
  }

  async function saveProduct({ onHand, ...output }: ProductFormOutput): Promise<void> {
    const productId = product?.id ?? uuidV7();
    const code = output.code ?? generateInStoreCode();
    const codeOwner = await database.read((executor) => findProductByCode(executor, [code]));
    if (code !== product?.code && codeOwner && !codeOwner.archived) {
      const message = t('products.form.duplicateCode', { title: codeOwner.title });
      form.setError('code', { message }, { shouldFocus: true });
      return;
    }

    const fields = { ...output, code, location: resolveLocation(output.location) };
    const mutations: Mutation[] = product
      ? buildProductUpdates(product, fields)
      : [{ table: 'products', op: 'insert', payload: { id: productId, ...fields } }];
    if (onHand !== null && onHand !== (product?.onHand ?? 0)) {
      mutations.push({ table: 'stock_levels', op: 'insert', payload: { productId, qty: onHand } });
    }
    await executeMutations(mutations);
    options.onSaved(productId);
  }

  return { form, save: useAction(() => form.handleSubmit(saveProduct)()) };
}
