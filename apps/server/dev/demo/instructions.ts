import { SAMPLE_BOOK } from '../fake-book-lookup';
import { DEMO_EMAILS, DEMO_PASSWORD } from './accounts';
import { UNSTOCKED_BOOKS } from './catalog';
import { getDemoProduct } from './products';

export function formatDemoInstructions(): string {
  const stockedProducts = ['The Midnight Library', 'Dune', 'Canvas tote bag'].map(getDemoProduct);
  const catalogBooks = [...UNSTOCKED_BOOKS.slice(0, 2), SAMPLE_BOOK];
  return [
    `Demo logins (password ${DEMO_PASSWORD}):`,
    `  ${DEMO_EMAILS.admin}  Corner Books, administrator`,
    `  ${DEMO_EMAILS.staff}  Corner Books, staff`,
    `  ${DEMO_EMAILS.yenAdmin}    an empty store in JPY`,
    'Codes that Corner Books stocks:',
    ...stockedProducts.map(({ code, title }) => `  ${code}  ${title}`),
    'Codes that only the catalog has:',
    ...catalogBooks.map(({ isbn, title }) => `  ${isbn}  ${title}`),
  ].join('\n');
}
