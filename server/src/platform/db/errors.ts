import { DrizzleQueryError } from 'drizzle-orm';

interface DatabaseError {
  code?: string;
  constraint?: string;
  column?: string;
  message?: string;
}

function unwrap(error: unknown): DatabaseError {
  return ((error instanceof DrizzleQueryError ? error.cause : error) ?? {}) as DatabaseError;
}

export function violates(error: unknown, constraint: string): boolean {
  return unwrap(error).constraint === constraint;
}

export function leavesNull(error: unknown, column: string): boolean {
  const cause = unwrap(error);
  return cause.code === '23502' && cause.column === column;
}

/** The database is down, restarting or out of connections; the same request may work soon. */
export function isDatabaseAway(error: unknown): boolean {
  const { code = '', message = '' } = unwrap(error);
  return (
    /^(08|57P0|53300|25P03|ECONNRE)/.test(code) ||
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/.test(
      message,
    )
  );
}

/** A file, or a table, could not grow. */
export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT', '53100', 'disk_full'].includes(unwrap(error).code ?? '');
}

export function isReadOnly(error: unknown): boolean {
  return unwrap(error).code === '25006';
}

/** The database undid this transaction so that another could go on. */
export function isDeadlock(error: unknown): boolean {
  return unwrap(error).code === '40P01';
}

/** The statement was turned away only because an earlier one of its transaction had failed. */
export function followsFailure(error: unknown): boolean {
  return unwrap(error).code === '25P02';
}
