import { startStack } from './stack';

/** Workers inherit the environment variables. Playwright calls the returned function last. */
export default async function setUpStack() {
  const { apiUrl, previewUrl, databaseUrl, stopStack } = await startStack();
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;
  process.env.E2E_DATABASE_URL = databaseUrl;
  return stopStack;
}
