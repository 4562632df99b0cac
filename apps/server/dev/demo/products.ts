import { deriveId, multiplyByRate, type Product } from '@spineout/logic';
import { addDays } from '../../src/clock';
import { generateDemoCode } from './random';
import { applyMutations, DEMO_TAX_RATE, STORE_AGE_DAYS, type DemoStore } from './seed-context';
import { BEST_SELLER_TITLES, BOOK_SECTIONS, MERCHANDISE, type BookSection } from './titles';

export type DemoProduct = Omit<
  Product,
  | 'storeId'
  | 'onHand'
  | 'reserved'
  | 'supplierId'
  | 'archived'
  | 'lastCountedAt'
  | 'createdAt'
  | 'updatedAt'
>;

const BOOK_COST_RATE = '0.56';
const MERCHANDISE_COST_RATE = '0.45';

const NOTES_BY_TITLE: Record<string, string> = {
  James: 'Book club pick. Keep two copies in the window.',
  'Salt, Fat, Acid, Heat': 'Overstock is on the top shelf of the stockroom.',
};

export const DEMO_PRODUCTS: DemoProduct[] = [
  ...BOOK_SECTIONS.flatMap(buildBooks),
  ...buildMerchandise(),
];

export function getDemoProduct(title: string): DemoProduct {
  const product = DEMO_PRODUCTS.find((candidate) => candidate.title === title);
  if (!product) throw new Error(`no demo product has title "${title}"`);
  return product;
}

export async function seedProducts(store: DemoStore): Promise<void> {
  await applyMutations(
    store,
    { actor: store.admin, createdAt: addDays(store.now, -STORE_AGE_DAYS) },
    DEMO_PRODUCTS.map((payload) => ({ table: 'products', op: 'insert', payload })),
  );
}

function buildBooks({ category, location, reorderLevel, books }: BookSection): DemoProduct[] {
  return books.map(([title, author, publisher, retailPrice]) => ({
    id: deriveId('demo_product', title),
    kind: 'book',
    sku: null,
    code: generateDemoCode('9780', title),
    title,
    author,
    publisher,
    category,
    location,
    retailPrice,
    costPrice: multiplyByRate(retailPrice, BOOK_COST_RATE),
    taxRate: DEMO_TAX_RATE,
    reorderLevel: BEST_SELLER_TITLES.includes(title) ? 3 : reorderLevel,
    notes: NOTES_BY_TITLE[title] ?? null,
  }));
}

function buildMerchandise(): DemoProduct[] {
  return MERCHANDISE.map(([title, category, location, retailPrice]) => ({
    id: deriveId('demo_product', title),
    kind: 'merchandise',
    sku: null,
    code: generateDemoCode('200', title),
    title,
    author: null,
    publisher: null,
    category,
    location,
    retailPrice,
    costPrice: multiplyByRate(retailPrice, MERCHANDISE_COST_RATE),
    taxRate: DEMO_TAX_RATE,
    reorderLevel: 4,
    notes: null,
  }));
}
