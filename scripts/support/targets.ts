import { spawnSync } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { bundleServer } from '../../server/bundle';
import { compressFiles } from './compress';
import { EXPO_ENV } from './expo';

export interface Target {
  /** What the progress line calls it. */
  title: string;
  inputs: string[];
  output: string;
  build(output: string): Promise<void>;
}

const COMMON_INPUTS = ['contract/src', 'package-lock.json', 'scripts/support/targets.ts'];

const server: Target = {
  title: 'the server',
  inputs: [...COMMON_INPUTS, 'package.json', 'server/bundle.ts', 'server/src', 'demo'],
  output: manifest.bin.bogosa,
  build: bundleServer,
};

const operatorConsole: Target = {
  title: 'the operator console',
  inputs: [...COMMON_INPUTS, 'console'],
  output: 'dist/console',
  async build(outdir) {
    await build({
      entryPoints: ['console/index.html', 'console/src/main.tsx', 'console/src/styles/styles.css'],
      entryNames: '[name]',
      outdir,
      bundle: true,
      minify: true,
      jsx: 'automatic',
      loader: { '.html': 'copy' },
      logLevel: 'warning',
    });
    await compressFiles(outdir);
  },
};

const web: Target = {
  title: "the app's web version (about a minute the first time)",
  inputs: [...COMMON_INPUTS, 'app'],
  output: 'dist/web',
  async build(outdir) {
    // Expo writes only inside the app's folder.
    const staged = '.expo/export-web';
    const { status } = spawnSync(`npx expo export --platform web --output-dir ${staged}`, {
      cwd: 'app',
      shell: true,
      stdio: 'inherit',
      env: { ...process.env, ...EXPO_ENV },
    });
    if (status !== 0) throw new Error('Expo says why above.');
    await compressFiles(`app/${staged}`);
    await rm(outdir, { recursive: true, force: true });
    await cp(`app/${staged}`, outdir, { recursive: true });
  },
};

export const TARGETS: Record<string, Target> = { server, console: operatorConsole, web };
