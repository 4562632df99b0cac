import { catalogBooks } from '../../src/database/schema';
import type { CatalogBook } from '../../src/modules/catalog/book-lookup';
import { DEMO_PRODUCTS } from './products';
import { generateDemoCode } from './random';
import type { SeedContext } from './seed-context';

const UNSTOCKED_ENTRIES: [title: string, author: string, publisher: string, category: string][] = [
  ['The Name of the Rose', 'Umberto Eco', 'Mariner', 'Crime'],
  ['Orbital', 'Samantha Harvey', 'Grove Press', 'Fiction'],
  ['Middlemarch', 'George Eliot', 'Penguin Classics', 'Classics'],
  ['Cloud Atlas', 'David Mitchell', 'Random House', 'Fiction'],
  ['The Dispossessed', 'Ursula K. Le Guin', 'Harper Perennial', 'Science fiction & fantasy'],
  ['H Is for Hawk', 'Helen Macdonald', 'Grove Press', 'Biography'],
  ['The Sixth Extinction', 'Elizabeth Kolbert', 'Picador', 'Science & nature'],
  ['Invisible Cities', 'Italo Calvino', 'Mariner', 'Fiction'],
  ['The Guns of August', 'Barbara W. Tuchman', 'Random House', 'History'],
  ['The Phantom Tollbooth', 'Norton Juster', 'Yearling', "Children's"],
  ['Stoner', 'John Williams', 'NYRB Classics', 'Fiction'],
  ['Plenty', 'Yotam Ottolenghi', 'Chronicle Books', 'Cooking'],
];

export const UNSTOCKED_BOOKS: CatalogBook[] = UNSTOCKED_ENTRIES.map(
  ([title, author, publisher, category]) => ({
    isbn: generateDemoCode('9780', title),
    title,
    author,
    publisher,
    category,
  }),
);

/** Includes the stocked books, so that their codes also pre-fill in the empty store. */
export async function seedCatalog({ database }: SeedContext): Promise<void> {
  const stockedBooks = DEMO_PRODUCTS.filter((product) => product.kind === 'book').map(
    ({ code, title, author, publisher, category }) => ({
      isbn: code,
      title,
      author,
      publisher,
      category,
    }),
  );
  await database
    .insert(catalogBooks)
    .values([...stockedBooks, ...UNSTOCKED_BOOKS])
    .onConflictDoNothing();
}
