import { appendCheckDigit, type ProductChanges } from '@spineout/logic';
import { buildProductInsert } from '@spineout/logic/dev/sample-rows';
import { buildArchivedUpdate, buildProductUpdates } from '@/features/products/product-mutations';
import type { Random, WeightedOptions } from '../support/random';
import {
  executeMutation,
  executeMutations,
  pickCandidate,
  pickProduct,
  pickRow,
  pickSupplier,
  requireFewerRows,
  requirePrecondition,
  type Action,
  type ActionContext,
} from './action-context';

const MAX_ACTIVE_PRODUCT_COUNT = 16;
export const LOCATIONS = ['Fiction', 'History', 'Window'];

function generateCode(random: Random): string {
  return appendCheckDigit(`978${random.pickInteger(100_000_000, 999_999_999)}`);
}

function pickRecentCode(context: ActionContext): string {
  return pickCandidate(context, [...context.shelves.shelvesByCode.keys()].slice(-2));
}

async function insertProduct(context: ActionContext, code: string): Promise<void> {
  const { random, shelves } = context;
  const insert = buildProductInsert({
    code,
    title: random.generateText('Title'),
    location: random.pickItem(LOCATIONS),
    retailPrice: random.pickInteger(500, 3_000),
    costPrice: random.pickInteger(0, 500),
  });
  await executeMutation(context, insert);
  shelves.addProduct(insert.payload.id, code);
}

const createProduct: Action = async (context) => {
  await requireFewerRows(context, MAX_ACTIVE_PRODUCT_COUNT, 'products', 'NOT archived');
  await insertProduct(context, generateCode(context.random));
};

/** Creates a title that another phone has created, and that this phone has not pulled. */
const createDuplicateProduct: Action = async (context) => {
  const code = pickRecentCode(context);
  const products = await context.phone.selectRows('products', 'WHERE code = ?', [code]);
  requirePrecondition(products.length === 0);
  await insertProduct(context, code);
};

const editProduct: Action = async (context) => {
  const { random } = context;
  const changes = random.pickItem<ProductChanges>([
    { location: random.pickItem(LOCATIONS) },
    { notes: random.generateText('Note') },
    { title: random.generateText('Title'), retailPrice: random.pickInteger(500, 3_000) },
    { reorderLevel: random.pickInteger(0, 5), notes: null },
  ]);
  await executeMutations(context, buildProductUpdates(await pickProduct(context), changes));
};

const changeProductCode: Action = async (context) => {
  const code = context.random.pickItem([generateCode(context.random), pickRecentCode(context)]);
  await executeMutations(context, buildProductUpdates(await pickProduct(context), { code }));
};

const setUsualSupplier: Action = async (context) => {
  const changes = { supplierId: (await pickSupplier(context)).id };
  await executeMutations(context, buildProductUpdates(await pickProduct(context), changes));
};

const archiveProduct: Action = async (context) =>
  executeMutation(context, buildArchivedUpdate((await pickProduct(context)).id, true));

const restoreProduct: Action = async (context) => {
  const { id } = await pickRow(context, 'products', 'archived');
  await executeMutation(context, buildArchivedUpdate(id, false));
};

const deleteProduct: Action = async (context) => {
  const { id } = await pickRow(context, 'products', 'NOT archived AND onHand = 0');
  await executeMutation(context, { table: 'products', op: 'delete', payload: { id } });
};

export const productActions: WeightedOptions<Action> = [
  [6, createProduct],
  [4, createDuplicateProduct],
  [6, editProduct],
  [1, changeProductCode],
  [1, setUsualSupplier],
  [2, archiveProduct],
  [1, restoreProduct],
  [2, deleteProduct],
];
