import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { SERVER_FEATURES } from '../../../eslint.config';

const FEATURES = path.join(import.meta.dirname, '../features');

const sourceOf = (feature) =>
  readdirSync(path.join(FEATURES, feature), { recursive: true })
    .filter((file) => file.endsWith('.ts') && !file.includes('__tests__'))
    .map((file) => readFileSync(path.join(FEATURES, feature, file), 'utf8'))
    .join('\n')
    .replace(/\/\*[^]*?\*\/|\/\/.*/g, '');

const namesIn = (source, pattern) => [...source.matchAll(pattern)].map(([, name]) => name);

const owners = new Map(
  SERVER_FEATURES.flatMap((feature) =>
    namesIn(sourceOf(feature), /pgTable\(\s*'(\w+)'/g).map((table) => [table, feature]),
  ),
);

test('every feature has a place in the order', () => {
  const folders = readdirSync(FEATURES).filter((name) => name !== 'index.ts');
  expect(folders).toEqual(SERVER_FEATURES.toSorted());
  expect(owners.get('sales')).toBe('ledger');
});

// ESLint sees imports, but not a table that is named inside an SQL string.
test.each(SERVER_FEATURES)('the SQL of %s keeps to the order of features', (feature) => {
  const source = sourceOf(feature).replace(/'[^'\n`]*'/g, '');
  const later = SERVER_FEATURES.slice(SERVER_FEATURES.indexOf(feature) + 1);
  const read = namesIn(source, /\b(?:from|join|using)\s+(\w+)/g);
  const written = namesIn(source, /\b(?:insert into|update|delete from)\s+(\w+)/g);

  expect(read.filter((table) => later.includes(owners.get(table)))).toEqual([]);
  expect(written.filter((table) => (owners.get(table) ?? feature) !== feature)).toEqual([]);
});
