import type { Request, Response } from 'express';
import multer from 'multer';

import { hasRoom } from '../../platform/disk';
import { diskFull } from '../../platform/refusal';
import { unusable } from './problems';
import type { Receiver } from './uploads';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** Streams the request's one file to disk. */
export function multipartReceiver(request: Request, response: Response): Receiver {
  return (folder, maxBytes) => {
    // What announces itself as too large is read to its end, for the answer's sake, but not written.
    const isHopeless = Number(request.get('Content-Length')) > maxBytes + ENVELOPE_BYTES;
    // Refused likewise, so that no upload takes the room that the database needs.
    const fits = isHopeless || hasRoom(folder, Number(request.get('Content-Length') ?? 0));
    const limits = {
      fileSize: isHopeless || !fits ? 1 : maxBytes,
      files: 1,
      fields: 8,
      fieldSize: 1024,
    };
    return new Promise((resolve, reject) => {
      multer({ dest: folder, limits }).single('file')(request, response, (error: unknown) => {
        const { code, syscall } = (error ?? {}) as NodeJS.ErrnoException;
        if (!fits) reject(diskFull());
        else if (code === 'LIMIT_FILE_SIZE') resolve(null);
        else if (!error && request.file) resolve(request.file.path);
        // A failed system call, such as on a full disk, is our fault; anything else is the sender's.
        else reject(syscall ? error : unusable('no_file'));
      });
    });
  };
}
