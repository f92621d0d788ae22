import { defineConfig } from 'drizzle-kit';

// After changing a table, run `npx drizzle-kit generate` in this folder.
export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: ['./src/platform/tables.ts', './src/features/*/tables.ts'],
  out: './migrations',
});
