import { promisify } from 'node:util';
import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import type { Request, Response } from 'express';
import { downloadSchema, type Route } from './route';

// A smaller body fits TCP's initial window, so compression would save no round trip.
const MIN_COMPRESSED_BYTE_COUNT = 14 * 1024;

const enableCompression = promisify(
  compression({
    level: zlibConstants.Z_BEST_SPEED,
    chunkSize: 128 * 1024,
    brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
  }),
);

export async function sendResult(
  route: Route,
  request: Request,
  response: Response,
  result: unknown,
): Promise<void> {
  if (route.downloadContentType) {
    const { fileName, content } = downloadSchema.parse(result);
    await sendBody(request, response.attachment(fileName).type(route.downloadContentType), content);
  } else if (route.response) {
    await sendBody(request, response.type('application/json'), Buffer.from(JSON.stringify(result)));
  } else {
    response.status(204).end();
  }
}

/** Checks the size here, because the middleware also slows the responses that it leaves unchanged. */
async function sendBody(request: Request, response: Response, body: Buffer): Promise<void> {
  if (body.length >= MIN_COMPRESSED_BYTE_COUNT) await enableCompression(request, response);
  response.send(body);
}
