import { createCanvas } from '@napi-rs/canvas';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const DOTS_PER_INCH = 300;

// Without wasmBinary, zxing-wasm downloads its module.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

async function loadPage(pdf: Buffer, pageNumber: number) {
  const document = await getDocument({ data: new Uint8Array(pdf) }).promise;
  return document.getPage(pageNumber);
}

/** Rasterizes a page as a printer would, and returns each barcode's text and center. */
export async function decodeBarcodes(pdf: Buffer, pageNumber = 1) {
  const page = await loadPage(pdf, pageNumber);
  const viewport = page.getViewport({ scale: DOTS_PER_INCH / 72 });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  const canvasContext = canvas.getContext('2d');
  await page.render({ canvasContext, viewport }).promise;

  const image = canvasContext.getImageData(0, 0, canvas.width, canvas.height);
  const results = await readBarcodes(image, {
    formats: ['EAN-13', 'EAN-8'],
    tryRotate: false,
    tryDownscale: false,
  });
  const convertToMm = (dots) => (dots / DOTS_PER_INCH) * 25.4;
  return results.map(({ text, position: { topLeft, bottomRight } }) => ({
    text,
    xMm: convertToMm((topLeft.x + bottomRight.x) / 2),
    yMm: convertToMm((topLeft.y + bottomRight.y) / 2),
  }));
}

export async function readFirstPageText(pdf: Buffer) {
  const { items } = await (await loadPage(pdf, 1)).getTextContent();
  return items.map((item) => item.str).join(' ');
}
