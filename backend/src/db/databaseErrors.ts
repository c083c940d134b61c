import pg from 'pg';

function hasSqlState(error: unknown, prefix: string): boolean {
  return error instanceof pg.DatabaseError && error.code?.startsWith(prefix) === true;
}

/** SQLSTATE class 22: a value that PostgreSQL cannot store, such as text with a NUL character. */
export function isDataException(error: unknown): boolean {
  return hasSqlState(error, '22');
}

export function isUniqueViolation(error: unknown): boolean {
  return hasSqlState(error, '23505');
}
