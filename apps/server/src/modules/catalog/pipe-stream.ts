import { pipeline, type Duplex, type Readable } from 'node:stream';

/** Pipes `source` into `transform`. An error in either stream reaches the reader of the result. */
export function pipeStream(source: Readable, transform: Duplex): Readable {
  return pipeline(source, transform, () => undefined);
}
