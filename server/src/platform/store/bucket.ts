import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  type GetObjectCommandInput,
  type GetObjectCommandOutput,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { SECOND_MS } from '@bogosa/contract';
import type { Response } from 'express';

import { isDiskFull } from '../db/errors';
import type { Log } from '../log';
import { notFound } from '../refusal';
import type { BucketSettings } from '../settings';
import { storeIsDown } from './refusals';
import { CACHE_CONTROL, MEDIA_FOLDER, type MediaKey, type Store, type StoredFile } from './types';

/** A direct address lasts the minute for which a cache may outlive a removal. */
const DIRECT = { lastsS: 60, sameForMs: 10 * SECOND_MS };

/** S3 serves no other kind, and a server may answer any `Range` with the whole file. */
const ONE_RANGE = /^bytes=(\d{1,15}-\d{0,15}|-\d{1,15})$/;

function connect({ region, accessKey, secretKey }: BucketSettings, endpoint: string): S3Client {
  return new S3Client({
    endpoint,
    region,
    forcePathStyle: true,
    // Given in full, so that the client asks no file or metadata service for them.
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
    defaultsMode: 'standard',
    // Not every S3-compatible store knows the newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: {
      connectionTimeout: 3 * SECOND_MS,
      socketTimeout: 15 * SECOND_MS,
      // A paused player holds a connection, and must not keep others waiting for one.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

const statusOf = (error: unknown): number | undefined =>
  (error as Partial<S3ServiceException>).$metadata?.httpStatusCode;

export function bucketStore(settings: BucketSettings, log: Log): Store {
  const { bucket: Bucket, prefix, endpoint, publicEndpoint } = settings;
  const client = connect(settings, endpoint);
  const signer = publicEndpoint && connect(settings, publicEndpoint);
  const objectAt = (key: MediaKey): GetObjectCommandInput => ({ Bucket, Key: prefix + key });

  function fail(error: unknown): never {
    if (isDiskFull(error)) throw error;
    log.error('The media store failed', { error: String(error), status: statusOf(error) });
    throw storeIsDown();
  }

  const read: Store['read'] = (key) =>
    client.send(new GetObjectCommand(objectAt(key))).then(
      ({ ContentLength = 0, Body }) => ({ bytes: ContentLength, stream: Body as Readable }),
      (error: Error) => (error.name === 'NoSuchKey' ? undefined : fail(error)),
    );

  async function relay(response: Response, { key, contentType, reach }: StoredFile): Promise<void> {
    const { req: request } = response;
    const asked = {
      Range: ONE_RANGE.exec(request.get('Range') ?? '')?.[0],
      IfNoneMatch: request.get('If-None-Match'),
    };
    let object: GetObjectCommandOutput;
    try {
      object = await client.send(new GetObjectCommand({ ...objectAt(key), ...asked }));
    } catch (error) {
      if ((error as Error).name === 'NoSuchKey') throw notFound();
      const status = statusOf(error);
      if (status !== 304 && status !== 416) fail(error);
      if (status === 304) response.set('Cache-Control', CACHE_CONTROL[reach]);
      return void response.status(status).end();
    }
    const { ContentLength, ContentRange, ETag } = object;
    const body = object.Body as Readable;
    response.writeHead(ContentRange ? 206 : 200, {
      'Content-Type': contentType,
      'Content-Length': ContentLength,
      'Cache-Control': CACHE_CONTROL[reach],
      'Accept-Ranges': 'bytes',
      ...(ETag && { ETag }),
      ...(ContentRange && { 'Content-Range': ContentRange }),
    });
    if (request.method === 'HEAD') return void response.end(() => body.destroy());
    // Players hang up in the middle of a file all the time.
    await pipeline(body, response).catch(() => {});
  }

  return {
    async put(key, file) {
      const { size: ContentLength } = await stat(file);
      const Body = createReadStream(file);
      await client
        .send(new PutObjectCommand({ Bucket, Key: prefix + key, Body, ContentLength }))
        .catch(fail)
        .finally(() => Body.destroy());
    },
    read,
    async localPath(key, scratchFolder) {
      const object = await read(key);
      if (!object) throw notFound();
      const file = path.join(scratchFolder, path.basename(key));
      await pipeline(object.stream, createWriteStream(file)).catch(fail);
      return file;
    },
    async send(response, file) {
      if (!signer || file.reach !== 'public video') return relay(response, file);
      const command = new GetObjectCommand({
        ...objectAt(file.key),
        ResponseContentType: file.contentType,
        ResponseCacheControl: CACHE_CONTROL.private,
      });
      // The store checks it against its own clock, so this is not business time.
      const signingDate = new Date(Date.now() - (Date.now() % DIRECT.sameForMs));
      const address = await getSignedUrl(signer, command, {
        expiresIn: DIRECT.lastsS,
        signingDate,
      });
      response.set('Cache-Control', 'no-store').redirect(address);
    },
    remove: async (key) =>
      void (await client.send(new DeleteObjectCommand(objectAt(key))).catch(fail)),
    async *keys() {
      const listing = { Bucket, Prefix: `${prefix}${MEDIA_FOLDER}/` };
      try {
        for await (const { Contents = [] } of paginateListObjectsV2({ client }, listing)) {
          const keys = Contents.map(({ Key = '' }) => Key.slice(prefix.length) as MediaKey);
          yield* keys.filter((key) => !key.endsWith('/'));
        }
      } catch (error) {
        fail(error);
      }
    },
  };
}
