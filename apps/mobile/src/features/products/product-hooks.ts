import type { Product } from '@spineout/logic';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { usePagedLocalQuery, type PagedQuery } from '@/features/session/usePagedLocalQuery';
import {
  findProductById,
  listCategories,
  listLocations,
  type LocationSummary,
} from './product-queries';
import {
  countProducts,
  searchProducts,
  type ProductCounts,
  type ProductSearch,
  type ProductSummary,
} from './product-search';

export function useProduct(productId: string): UseQueryResult<Product | null> {
  return useLocalQuery({
    queryKey: ['product', productId],
    tables: ['products', 'product_aliases'],
    read: (executor) => findProductById(executor, productId),
  });
}

export function useProductSearch(search: ProductSearch): PagedQuery<ProductSummary> {
  return usePagedLocalQuery({
    queryKey: ['productSearch', search],
    tables: ['products'],
    read: (executor, limit) => searchProducts(executor, search, limit),
  });
}

export function useProductCounts(locationKey: string | null): ProductCounts | undefined {
  return useLocalQuery({
    queryKey: ['productCounts', locationKey],
    tables: ['products'],
    read: (executor) => countProducts(executor, locationKey),
    keepsPreviousData: true,
  }).data;
}

export function useLocations(): LocationSummary[] {
  return (
    useLocalQuery({ queryKey: ['locations'], tables: ['products'], read: listLocations }).data ?? []
  );
}

export function useCategories(): string[] {
  return (
    useLocalQuery({ queryKey: ['categories'], tables: ['products'], read: listCategories }).data ??
    []
  );
}
