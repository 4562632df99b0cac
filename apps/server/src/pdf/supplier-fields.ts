import type { Store, Supplier } from '@spineout/logic';
import { drawField, type PdfDocument } from './document';
import type { DocumentTexts } from './translations';

/** Draws the sender and the recipient of a document that `store` sends to `supplier`. */
export function drawSupplierFields(
  document: PdfDocument,
  texts: DocumentTexts,
  { store, supplier }: { store: Store; supplier: Supplier },
): void {
  drawField(document, texts.sender, store.name);
  drawField(document, texts.recipient, supplier.name + texts.recipientSuffix);
  drawField(document, texts.accountNumber, supplier.accountNumber);
}
