import { TABLE_NAMES } from '@spineout/logic';
import openApiDocument from '../../openapi.json';
import { addMember, collectRows, pullPages, registerTestStore, startTestStore } from '../support';
import type { HandlerCase, OperationCase, TargetStore } from './case-types';

// Each file in cases/ exports `operationCases`, `handlerCases` or both.
const caseModules = Object.values(import.meta.glob('./cases/*.ts', { eager: true }));
export const operationCases: OperationCase[] = caseModules.flatMap(
  (cases) => cases.operationCases ?? [],
);
export const handlerCases: HandlerCase[] = caseModules.flatMap((cases) => cases.handlerCases ?? []);

export const operations = Object.entries(openApiDocument.paths).flatMap(
  ([pathTemplate, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, pathTemplate })),
);

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export async function startTwoStores() {
  const { server, admin } = await startTestStore();
  const [staff, otherStore] = await Promise.all([
    addMember(server, admin),
    registerTestStore(server),
  ]);
  return { server, admin, staff, otherStore };
}

/** Returns everything that the store's administrator can read. */
export async function readStoreData({ admin }: TargetStore) {
  const pages = await pullPages(admin);
  const { body } = await admin.client.get('/invites').expect(200);
  return [...TABLE_NAMES.flatMap((table) => collectRows(pages, table)), ...body.invites];
}

/** Returns the ids in `storeData` that `responseText` contains although `request` does not. */
export function findLeakedIds(storeData: object, request: object, responseText: string) {
  const storeIds = JSON.stringify(storeData).match(UUID_PATTERN) ?? [];
  return storeIds.filter(
    (id) => responseText.includes(id) && !JSON.stringify(request).includes(id),
  );
}
