import type { Shop } from '../../../../testing';

export async function rowsOf(shop: Shop, text: string, values: unknown[] = []) {
  return (await shop.context.database.db.executeSql(text, values)).rows;
}

/** Every column of the database, as `table.column`, in which any of the texts can be found. */
export async function columnsHolding(shop: Shop, texts: string[]): Promise<string[]> {
  const tables = await rowsOf(shop, `select tablename from pg_tables where schemaname = 'public'`);
  const searches = tables.map(
    ({ tablename }) => `
      select '${tablename}.' || field.key as name
      from "${tablename}" stored, jsonb_each_text(to_jsonb(stored)) field
      where field.value like any($1::text[])`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const found = await rowsOf(shop, `${searches.join(' union ')} order by name`, [patterns]);
  return found.map(({ name }) => name);
}
