import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';

export interface BodyFormat {
  contentType: string;
  /** Consumes the request stream and returns the value that the route's `body` schema validates. */
  readBody(request: Request, response: Response): Promise<unknown>;
}

export function createJsonBodyFormat(maxByteCount: number): BodyFormat {
  const parseJson = promisify(express.json({ limit: maxByteCount }));
  return {
    contentType: 'application/json',
    async readBody(request, response): Promise<unknown> {
      await parseJson(request, response);
      return request.body ?? {};
    },
  };
}

export const defaultBodyFormat = createJsonBodyFormat(100 * 1024);
