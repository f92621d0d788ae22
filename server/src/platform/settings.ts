import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { limits, MEGABYTE, SECOND_MS } from '@bogosa/contract';
import * as yup from 'yup';

import { defaultProgram } from './ffmpeg';
import { paths } from './paths';
import { StartupError } from './startup-error';

export const LOCAL = 'local';
const LOG_LEVELS = ['error', 'warn', 'info', 'http'] as const;

export interface BucketSettings {
  endpoint: string;
  /** The same store as viewers reach it, if they may. */
  publicEndpoint: string | undefined;
  bucket: string;
  /** Empty, or a folder in the bucket that ends in a slash. */
  prefix: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

export interface Settings {
  port: number;
  host: string;
  /** The origin at which buyers reach the server. Read it through `publicUrlOf`. */
  publicUrl: string | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  databasePoolSize: number;
  /** How long a server waits for PostgreSQL to answer a statement. */
  databaseTimeoutMs: number;
  /** In place of the key file in `dataDir`. */
  secretKey: Buffer | undefined;
  /** Keeps the media in place of `dataDir`. */
  bucket: BucketSettings | undefined;
  metricsAddress: { host: string; port: number } | undefined;
  /** How many proxies stand in front of the server. */
  trustedProxies: number;
  corsOrigins: string[];
  isProduction: boolean;
  /** Only this machine can reach the server, so the local stand-ins need not be named. */
  isPrivate: boolean;
  logLevel: (typeof LOG_LEVELS)[number];
  webDir: string;
  /** `local`, or the path of a module that sends codes to phones. */
  codeSender: string | undefined;
  smtp: { url: string; from: string } | undefined;
  /** `local`, or the path of a module. */
  paymentProvider: string | undefined;
  /** The owner's own builds of the app, which may open this server's links. */
  iosAppId: string | undefined;
  androidApp: { packageName: string; fingerprints: string[] } | undefined;
  ffmpegPath: string;
  ffprobePath: string;
  /** How many videos this process renders at once. */
  renderWorkers: number;
  maxUploadBytes: number;
  memberQuotaBytes: number;
  /** The path of a module that drafts subtitles, in place of the built-in engines. */
  transcriber: string | undefined;
  whisper: { program: string; model: string } | undefined;
}

function wholeNumber(min: number, max: number, fallback: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return yup
    .number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .default(fallback);
}

function isOrigin(address: string | undefined): boolean {
  return !address || (/^https?:\/\/[^/?#@]+\/?$/i.test(address) && URL.canParse(address));
}

const origin = yup
  .string()
  .test('origin', 'must be an address with no path, such as https://shop.example', isOrigin);

const neededWith = (setting: string) =>
  yup
    .string()
    .when(setting, ([given], field) =>
      given ? field.required(`is needed with ${setting}`) : field,
    );

const environment = yup.object({
  PORT: wholeNumber(0, 65_535, 4000),
  HOST: yup.string().default('127.0.0.1'),
  PUBLIC_URL: origin,
  DATA_DIR: yup.string().default('data'),
  DATABASE_URL: yup.string().matches(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: wholeNumber(4, 500, 20),
  DATABASE_TIMEOUT_S: wholeNumber(1, 3600, 15),
  SECRET_KEY: yup.string().matches(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits'),
  S3_URL: yup
    .string()
    .test(
      'bucket',
      "must be the bucket's address, such as https://s3.example/bucket",
      (url) => !url || (/^https?:\/\/[^/?#@]+(\/[\w.-]+)+\/?$/i.test(url) && URL.canParse(url)),
    ),
  S3_ACCESS_KEY: neededWith('S3_URL'),
  S3_SECRET_KEY: neededWith('S3_URL'),
  S3_REGION: yup.string().default('us-east-1'),
  S3_PUBLIC_URL: origin,
  METRICS_PORT: wholeNumber(0, 65_535, 0),
  METRICS_HOST: yup.string().default('127.0.0.1'),
  TRUST_PROXY: wholeNumber(0, 10, 0),
  CORS_ORIGINS: yup.string(),
  NODE_ENV: yup.string(),
  LOG_LEVEL: yup.string().oneOf(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
  WEB_DIR: yup.string().default(paths.web),
  CODE_SENDER: yup.string(),
  SMTP_URL: yup
    .string()
    .matches(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .test(
      'url',
      'must be an address, with its password percent-encoded',
      (url) => !url || URL.canParse(url),
    ),
  MAIL_FROM: neededWith('SMTP_URL'),
  PAYMENT_PROVIDER: yup.string(),
  IOS_APP_ID: yup
    .string()
    .matches(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle id'),
  ANDROID_PACKAGE: yup.string().matches(/^\w+(\.\w+)+$/, 'must be a package name'),
  ANDROID_CERT_SHA256: yup
    .string()
    .matches(/^(\w\w(:\w\w){31}(, *|$))+$/, 'must be SHA-256 fingerprints, with commas between')
    .when('ANDROID_PACKAGE', ([name], field) =>
      name ? field.required('is needed with ANDROID_PACKAGE') : field,
    ),
  FFMPEG_PATH: yup.string().default(defaultProgram('ffmpeg')),
  FFPROBE_PATH: yup.string().default(defaultProgram('ffprobe')),
  RENDER_WORKERS: wholeNumber(0, 256, Math.ceil(availableParallelism() / 4)),
  MAX_UPLOAD_MB: wholeNumber(1, 1_000_000, limits.upload.clipBytes / MEGABYTE),
  MEMBER_QUOTA_MB: wholeNumber(1, 100_000_000, limits.upload.memberBytes / MEGABYTE),
  TRANSCRIBER: yup.string(),
  WHISPER_PATH: yup.string().default('whisper-cli'),
  WHISPER_MODEL: yup
    .string()
    .test('exists', 'must be the path of a model file', (file) => !file || existsSync(file)),
});

function readEnvironment(env: NodeJS.ProcessEnv): yup.InferType<typeof environment> {
  const given = Object.keys(environment.fields).map((name) => [name, env[name] || undefined]);
  try {
    return environment.validateSync(Object.fromEntries(given));
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw new StartupError(`${error.path} ${error.message}.`);
  }
}

export function isLoopback(host: string): boolean {
  return /^(localhost|::1|\[::1\]|127(\.\d+){3})$/i.test(host);
}

/** A bare name is looked up on PATH. A path must hold from a render's scratch folder too. */
function programPath(program: string): string {
  return program === path.basename(program) ? program : path.resolve(program);
}

function readBucket(given: yup.InferType<typeof environment>): BucketSettings | undefined {
  const { S3_URL, S3_ACCESS_KEY: accessKey = '', S3_SECRET_KEY: secretKey = '' } = given;
  if (!S3_URL) return undefined;
  const { origin: endpoint, pathname } = new URL(S3_URL);
  const [bucket = '', ...folders] = pathname.split('/').filter(Boolean);
  const prefix = folders.map((folder) => `${folder}/`).join('');
  const publicEndpoint = given.S3_PUBLIC_URL && new URL(given.S3_PUBLIC_URL).origin;
  return {
    endpoint,
    publicEndpoint,
    bucket,
    prefix,
    region: given.S3_REGION,
    accessKey,
    secretKey,
  };
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = readEnvironment(env);
  const isProduction = given.NODE_ENV === 'production';
  return {
    port: given.PORT,
    host: given.HOST,
    publicUrl: given.PUBLIC_URL && new URL(given.PUBLIC_URL).origin,
    dataDir: path.resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    databasePoolSize: given.DATABASE_POOL_SIZE,
    databaseTimeoutMs: given.DATABASE_TIMEOUT_S * SECOND_MS,
    secretKey: given.SECRET_KEY ? Buffer.from(given.SECRET_KEY, 'hex') : undefined,
    bucket: readBucket(given),
    metricsAddress: given.METRICS_PORT
      ? { host: given.METRICS_HOST, port: given.METRICS_PORT }
      : undefined,
    trustedProxies: given.TRUST_PROXY,
    corsOrigins: given.CORS_ORIGINS?.split(',').map((origin) => origin.trim()) ?? [],
    isProduction,
    isPrivate: isLoopback(given.HOST) && given.TRUST_PROXY === 0 && !isProduction,
    logLevel: given.LOG_LEVEL ?? (isProduction ? 'http' : 'info'),
    webDir: path.resolve(given.WEB_DIR),
    codeSender: given.CODE_SENDER,
    smtp:
      given.SMTP_URL && given.MAIL_FROM
        ? { url: given.SMTP_URL, from: given.MAIL_FROM }
        : undefined,
    paymentProvider: given.PAYMENT_PROVIDER,
    iosAppId: given.IOS_APP_ID,
    androidApp:
      given.ANDROID_PACKAGE && given.ANDROID_CERT_SHA256
        ? {
            packageName: given.ANDROID_PACKAGE,
            fingerprints: given.ANDROID_CERT_SHA256.toUpperCase().split(/, */),
          }
        : undefined,
    ffmpegPath: programPath(given.FFMPEG_PATH),
    ffprobePath: programPath(given.FFPROBE_PATH),
    renderWorkers: given.RENDER_WORKERS,
    maxUploadBytes: given.MAX_UPLOAD_MB * MEGABYTE,
    memberQuotaBytes: given.MEMBER_QUOTA_MB * MEGABYTE,
    transcriber: given.TRANSCRIBER,
    whisper: given.WHISPER_MODEL
      ? { program: given.WHISPER_PATH, model: path.resolve(given.WHISPER_MODEL) }
      : undefined,
  };
}
