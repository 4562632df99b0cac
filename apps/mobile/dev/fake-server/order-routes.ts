import { approvePurchaseOrder } from '@spineout/logic';
import { defineFakeRoute } from './fake-route';

/** A PDF with one blank page. */
const CANNED_PDF = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj
trailer<</Root 1 0 R>>
%%EOF`;

function createPdfResponse(): Response {
  return new Response(CANNED_PDF, { headers: { 'Content-Type': 'application/pdf' } });
}

export const orderRoutes = [
  defineFakeRoute(
    'post',
    '/purchase-orders/{id}/approve',
    ({ store, memberId, pathParameter, body }) =>
      store.runOperation(memberId, (context) =>
        approvePurchaseOrder(context, pathParameter, body.expectedTotal),
      ),
  ),

  defineFakeRoute('get', '/purchase-orders/{id}/pdf', createPdfResponse),
  defineFakeRoute('get', '/supplier-returns/{id}/pdf', createPdfResponse),
  defineFakeRoute('post', '/labels/pdf', createPdfResponse),
];
