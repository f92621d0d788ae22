import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

/** Reads a body as the bytes that were sent, whatever its type. A longer one is 413. */
export function rawBodyReader(
  maxBytes: number,
): (request: Request, response: Response) => Promise<Buffer> {
  const read = promisify(express.raw({ type: () => true, limit: maxBytes }));
  return async (request, response) => {
    await read(request, response);
    return (request.body as Buffer | undefined) ?? Buffer.alloc(0);
  };
}
