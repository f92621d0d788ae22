import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const WORTH_COMPRESSING = /\.(js|css|ttf|svg|json|wasm)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes a .br and a .gz beside each script, style and font, for the server to send as they are. */
export async function compressFiles(folder: string): Promise<void> {
  const names = await readdir(folder, { recursive: true });
  const files = names
    .filter((name) => WORTH_COMPRESSING.test(name))
    .map((name) => path.join(folder, name));
  await Promise.all(
    files.flatMap((file) =>
      Object.entries(ENCODERS).map(async ([extension, encode]) =>
        writeFile(`${file}.${extension}`, await encode(await readFile(file))),
      ),
    ),
  );
}
