import { characterEntities } from 'character-entities';
import { SaxesParser } from 'saxes';
import type { CatalogRecord } from './catalog-records';
import { convertOnixProduct, getReferenceName, type OnixElement } from './onix-product';

/** Streams ONIX 2.1 or 3.0, holding one product at a time. No external entity is resolved. */
export async function* readOnixFeed(chunks: AsyncIterable<string>): AsyncGenerator<CatalogRecord> {
  const parser = new SaxesParser();
  // The ONIX 2.1 DTD defines the HTML entities.
  Object.assign(parser.ENTITIES, characterEntities);
  const openElements: OnixElement[] = [];
  const records: CatalogRecord[] = [];

  parser.on('opentag', (tag) => {
    const name = getReferenceName(tag.name);
    if (openElements.length === 0 && name !== 'onixmessage') {
      throw new Error(`root element must be ONIXMessage, received ${tag.name}`);
    }
    openElements.push({ name, text: '', children: [] });
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (!element) return;
    if (openElements.length > 1) openElements.at(-1)?.children.push(element);
    else if (element.name === 'product') records.push(convertOnixProduct(element));
  });
  function appendText(text: string): void {
    const element = openElements.at(-1);
    if (element && openElements.length > 1) element.text += text;
  }
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  for await (const chunk of chunks) {
    parser.write(chunk);
    yield* records.splice(0);
  }
  parser.close();
}
