import fc from 'fast-check';
import openApiDocument from '../../openapi.json';

export const MALFORMED_TEXTS = [
  '',
  ' ',
  '\0',
  '%',
  "'; DROP TABLE products; --",
  '__proto__',
  'constructor',
  'x'.repeat(5_001),
  '漢'.repeat(500),
  '-1',
  '1e999',
  '0000-01-01',
  '2030-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];

const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  '\ud800',
  ...[undefined, null, true, 0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE],
  ...[[], [null], {}, { toString: null }, { '\0': 1 }],
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 1, numRuns: 5 }),
];

/** Returns copies of `validValue` in which one field of `schema`, or the whole, is malformed. */
export function generateVariants(validValue, schema) {
  return listFieldPaths(schema).flatMap((fieldPath) =>
    MALFORMED_VALUES.map((value) => replaceField(validValue, fieldPath, value)),
  );
}

function listFieldPaths(schema) {
  if (schema.$ref) {
    return listFieldPaths(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const fields = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  const nestedPaths = fields.flatMap(([key, fieldSchema]) =>
    listFieldPaths(fieldSchema).map((fieldPath) => [key, ...fieldPath]),
  );
  return [[], ...nestedPaths];
}

function replaceField(parent, [key, ...nestedPath], value) {
  if (key === undefined) return value;
  const child = replaceField(parent?.[key], nestedPath, value);
  return key === 0 ? [child] : { ...parent, [key]: child };
}
