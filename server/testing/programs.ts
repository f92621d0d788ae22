import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { paths } from '../src/platform/paths';

/** Debian and Homebrew keep PostgreSQL's server programs off the PATH, in a folder per version. */
const VERSIONED_HOMES = [
  { parent: '/usr/lib/postgresql', name: /^\d+$/ },
  { parent: '/opt/homebrew/opt', name: /^postgresql@\d+$/ },
  { parent: '/usr/local/opt', name: /^postgresql@\d+$/ },
];

/** Where set-up puts the programs that it takes from conda-forge. */
export const CONDA_HOME = join(paths.root, '.cache', 'programs');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function searchFolders(): string[] {
  const versioned = VERSIONED_HOMES.filter(({ parent }) => existsSync(parent)).flatMap(
    ({ parent, name }) =>
      readdirSync(parent)
        .filter((entry) => name.test(entry))
        .reverse()
        .map((entry) => join(parent, entry, 'bin')),
  );
  return [...(process.env.PATH ?? '').split(delimiter), ...versioned, join(CONDA_HOME, 'bin')];
}

/** The full path of an installed program. */
export function findProgram(name: string): string | undefined {
  return searchFolders()
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));
}

export function findChromium(): string | undefined {
  return [process.env.CHROMIUM_PATH, ...CHROMIUM_NAMES.map(findProgram), MAC_CHROME].find(
    (path) => path !== undefined && existsSync(path),
  );
}
