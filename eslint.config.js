import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A server feature may import only those before it, and only through their entry file. */
export const SERVER_FEATURES = [
  'policies',
  'accounts',
  'operators',
  'media',
  'catalog',
  'videos',
  'activity',
  'comments',
  'ledger',
  'payouts',
  'carts',
  'addresses',
  'orders',
  'payments',
  'claims',
  'chat',
  'shipping',
  'feed',
  'links',
  'search',
  'library',
  'studio',
  'statements',
  'moderation',
  'erasure',
  'audit',
];

/** The app's stores that outlive a sign-out, and the module that makes all the others. */
const STORES_OF_THE_DEVICE = [
  'components/confirm.tsx',
  'context/deviceSettings.ts',
  'features/editor/drafts/store.ts',
  'features/feed/playbackSettings.ts',
  'features/onboarding/sentCode.ts',
  'navigation/signIn.ts',
  'services/latest/states.ts',
  'services/session/{store,memberState}.ts',
].map((path) => `app/src/${path}`);

const TESTS = ['**/__tests__/**', 'e2e/**/*.spec.ts'];

function forbid(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TESTS, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const otherWorkspaces = (...names) => ({
  regex: `^(@bogosa/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  message: 'Workspaces share code through the contract alone.',
});

const serverBoundaries = SERVER_FEATURES.flatMap((feature, place) => {
  const anyOf = (names) => `^(\\.\\./)+(${names.join('|') || '-'})`;
  const later = {
    regex: `${anyOf(SERVER_FEATURES.slice(place + 1))}(/|$)`,
    message: `Only features that come before ${feature} may be imported.`,
  };
  const inside = {
    regex: `${anyOf(SERVER_FEATURES.slice(0, place))}/`,
    message: 'Import a feature through its entry file.',
  };
  // Drizzle Kit loads the table files alone, so they refer to one another directly.
  const tables = `server/src/features/${feature}/**/tables.ts`;
  return [
    forbid(
      [`server/src/features/${feature}/**`],
      [later, inside, otherWorkspaces('app', 'console')],
      [tables],
    ),
    forbid([tables], [later]),
  ];
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'data', 'test-results', 'app/{android,ios}']),
  js.configs.recommended,
  {
    files: ['app/**', 'console/**'],
    extends: [expo],
    rules: {
      // TypeScript checks these already, and far faster.
      ...Object.fromEntries(
        [
          'no-unresolved',
          'namespace',
          'named',
          'default',
          'export',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { console: 'readonly', process: 'readonly', URL: 'readonly' } },
  },
  { files: TESTS, rules: { 'max-lines': ['error', 450] } },

  forbid(['contract/**'], [otherWorkspaces('app', 'console', 'server')]),
  forbid(['console/**'], [otherWorkspaces('app', 'server')]),
  forbid(
    ['app/src/**'],
    [
      otherWorkspaces('console', 'server'),
      {
        regex: '^@/features/[^/]+/(?!startup$)',
        message: 'Import a feature through its index or its startup file.',
      },
    ],
  ),
  {
    files: ['app/src/**'],
    ignores: STORES_OF_THE_DEVICE,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='zustand'] > [imported.name='create']",
          message: 'Use createMemberStore, so that the state ends at sign-out.',
        },
      ],
    },
  },
  forbid(
    ['server/src/platform/**'],
    [{ regex: '/features(/|$)', message: 'The platform knows no feature.' }],
  ),
  serverBoundaries,
);
