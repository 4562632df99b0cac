import type { Page } from '@playwright/test';
import { pressButton } from './actions';

/** Presses `buttonName` and answers the file picker with a CSV file of `lines`. */
export async function chooseCsvFile(
  page: Page,
  name: string,
  lines: string[],
  buttonName = 'Choose a file',
) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}
