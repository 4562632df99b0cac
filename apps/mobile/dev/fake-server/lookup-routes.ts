import { createErrorResponse, defineFakeRoute } from './fake-route';

const SAMPLE_BOOK = {
  isbn: '9780306406157',
  title: 'Sample Title',
  author: 'A. Writer',
  publisher: 'Example Press',
  category: 'Fiction',
};

export const lookupRoutes = [
  defineFakeRoute('get', '/lookup/isbn/{isbn}', ({ pathParameter }) =>
    pathParameter === SAMPLE_BOOK.isbn ? SAMPLE_BOOK : createErrorResponse(404, 'not_found'),
  ),
];
