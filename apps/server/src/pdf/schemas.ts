import { z } from 'zod';

export const documentOptionsSchema = z.object({
  paperSize: z.enum(['A4', 'LETTER']).default('A4'),
  language: z.enum(['en', 'ja']).default('en').describe('Selects the wording and the formats.'),
});
export type DocumentOptions = z.output<typeof documentOptionsSchema>;
export type PaperSize = DocumentOptions['paperSize'];
export type DocumentLanguage = DocumentOptions['language'];
