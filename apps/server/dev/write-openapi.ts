import { writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openapi';
import { routes } from '../src/routes';

const documentText = JSON.stringify(buildOpenApiDocument(routes), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${documentText}\n`);
