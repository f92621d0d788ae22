import { type Column, type GetColumnData, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** The row of a statement that always gives one. */
export function onlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('A statement that always gives a row gave none');
  return row;
}

const columnNames = new Map<string, string>();

function columnName(key: string): string {
  const name = columnNames.get(key) ?? toSnakeCase(key);
  columnNames.set(key, name);
  return name;
}

function withColumnNames(row: object): object {
  const named: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(row)) named[columnName(key)] = value;
  return named;
}

/** Any number of rows as one value of a prepared statement, for `json_populate_recordset`. */
export function jsonOfRows(rows: object[]): string {
  return JSON.stringify(rows.map(withColumnNames));
}

type AsJson<Value> = Value extends Date ? string : Value;

/** What `jsonObjectOf` gives for those columns. JSON has no times, so they come as text. */
export type JsonRow<Columns> = {
  [Name in keyof Columns]: Columns[Name] extends Column
    ? AsJson<GetColumnData<Columns[Name]>>
    : Columns[Name] extends SQL<infer Value>
      ? Value
      : never;
};

/** Some columns as one JSON object. */
export function jsonObjectOf<Columns extends Record<string, Column | SQL>>(
  columns: Columns,
): SQL<JsonRow<Columns>> {
  const fields = Object.entries(columns).map(
    ([name, column]) => sql`'${sql.raw(name)}', ${column}`,
  );
  return sql`json_build_object(${sql.join(fields, sql`, `)})`;
}

/** The rows that were found for these ids, in the ids' order. */
export function inOrderOf<Row extends { id: string }>(ids: string[], rows: Row[]): Row[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}
