import {
  calculateGrossPrice,
  countLabelsPerSheet,
  LABEL_SHEETS,
  requireProduct,
  requireRow,
  UnitOfWork,
  type LabelSheet,
} from '@spineout/logic';
import { createRowReader } from '../../database/row-reader';
import type { ActorContext } from '../../database/store-transaction';
import { drawBarcode, encodeBarcode } from '../../pdf/barcode';
import {
  createDocument,
  finishDocument,
  startNextPage,
  type PdfDocument,
} from '../../pdf/document';
import { createAmountFormatter } from '../../pdf/format';
import { drawText, truncateText } from '../../pdf/text';
import type { LabelRequest } from './schemas';

const POINTS_PER_MM = 72 / 25.4;
const LABEL_PADDING = 7;
const TITLE_HEIGHT = 14;
const DIGITS_HEIGHT = 8;
const PRICE_HEIGHT = 12;

interface Label {
  title: string;
  code: string;
  priceText: string;
  barcode: number[];
}

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export async function renderLabelsPdf(
  { database, actor, now }: ActorContext,
  { sheetName, startIndex, language, pricesIncludeTax, lines }: LabelRequest,
): Promise<{ fileName: string; content: Buffer }> {
  const unitOfWork = new UnitOfWork(createRowReader(database, actor.storeId));
  const context = { unitOfWork, actor, now };
  const { currency } = await requireRow(context, 'stores', actor.storeId);
  const productIds = lines.map((line) => line.productId);
  await unitOfWork.preloadRows('products', 'id', productIds);

  const formatAmount = createAmountFormatter(currency, language);
  const sheet = LABEL_SHEETS[sheetName];
  const document = createDocument({ title: 'Labels', paperSize: sheet.paperSize, margin: 0 });
  let labelIndex = startIndex;
  for (const { productId, qty } of lines) {
    const { title, code, retailPrice, taxRate } = await requireProduct(context, productId);
    const price = pricesIncludeTax ? calculateGrossPrice(retailPrice, taxRate) : retailPrice;
    const priceText = price === 0 ? '' : formatAmount(price);
    const label = { title, code, priceText, barcode: encodeBarcode(code) };
    for (let copyIndex = 0; copyIndex < qty; copyIndex++) {
      if (labelIndex === countLabelsPerSheet(sheet)) {
        await startNextPage(document);
        labelIndex = 0;
      }
      drawLabel(document, label, calculateContentArea(document, sheet, labelIndex));
      labelIndex += 1;
    }
  }
  return { fileName: 'labels.pdf', content: await finishDocument(document) };
}

function calculateContentArea(
  { page }: PdfDocument,
  sheet: LabelSheet,
  labelIndex: number,
): Rectangle {
  const width = sheet.widthMm * POINTS_PER_MM;
  const height = sheet.heightMm * POINTS_PER_MM;
  const gap = sheet.columnGapMm * POINTS_PER_MM;
  const gridLeft = (page.width - sheet.columnCount * (width + gap) + gap) / 2;
  const gridTop = (page.height - sheet.rowCount * height) / 2;
  return {
    left: gridLeft + (labelIndex % sheet.columnCount) * (width + gap) + LABEL_PADDING,
    top: gridTop + Math.floor(labelIndex / sheet.columnCount) * height + LABEL_PADDING,
    width: width - 2 * LABEL_PADDING,
    height: height - 2 * LABEL_PADDING,
  };
}

/** Draws four centered rows: the title, the barcode, its digits and the price. */
function drawLabel(
  document: PdfDocument,
  label: Label,
  { left, top, width, height }: Rectangle,
): void {
  const options = { left, width, align: 'center' } as const;
  const barcodeTop = top + TITLE_HEIGHT;
  const priceTop = top + height - PRICE_HEIGHT;
  const digitsTop = priceTop - DIGITS_HEIGHT;
  const title = truncateText(document, label.title, { style: 'body', width });
  drawText(document, title, { ...options, style: 'body', top });
  drawBarcode(document, label.barcode, {
    centerX: left + width / 2,
    top: barcodeTop,
    height: digitsTop - barcodeTop,
  });
  drawText(document, label.code, { ...options, style: 'caption', top: digitsTop });
  drawText(document, label.priceText, { ...options, style: 'strong', top: priceTop });
}
