import { expect, it } from 'vitest';
import committedDocument from '../../openapi.json';
import { buildOpenApiDocument } from '../../src/http/openapi';
import { routes } from '../../src/routes';

it('openapi.json matches the routes (run npm run api:generate)', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument(routes));
});
