import { generateInStoreCode, MAX_PUSH_ITEM_COUNT } from '@spineout/logic';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import openApiDocument from '../../openapi.json';
import { formatComponentName } from '../../src/http/component-schemas';
import { handlerCases, startTwoStores } from '../authorization/fixtures';
import { buildItem, pushItems } from '../support';
import { generateVariants } from './generate-variants';

/** Replaces an insert's intact keys, so that an earlier variant does not make it a duplicate. */
function regenerateKeys(payload, validPayload) {
  if (!payload?.id || payload.id !== validPayload.id) return payload;
  const hasIntactCode = payload.code && payload.code === validPayload.code;
  return {
    ...payload,
    id: randomUUID(),
    code: hasIntactCode ? generateInStoreCode() : payload.code,
  };
}

it.each(handlerCases)(
  'answers each malformed $table $op item with a result of its own',
  async ({ table, op, preparePayload }) => {
    const stores = await startTwoStores();
    const validItem = buildItem(table, op, await preparePayload(stores));
    const schema = openApiDocument.components.schemas[formatComponentName(`${table}_${op}_item`)];
    // An item without a valid id fails the request, which operations.test.ts covers.
    const items = generateVariants(validItem, schema)
      .filter((item) => item?.id === validItem.id)
      .map((item) => ({
        ...item,
        id: randomUUID(),
        payload: op === 'insert' ? regenerateKeys(item.payload, validItem.payload) : item.payload,
      }));

    const results = [];
    for (let start = 0; start < items.length; start += MAX_PUSH_ITEM_COUNT) {
      results.push(
        ...(await pushItems(stores.admin, items.slice(start, start + MAX_PUSH_ITEM_COUNT))),
      );
    }

    expect(results.map(({ id }) => id)).toEqual(items.map(({ id }) => id));
  },
);
