interface ConnectionTarget {
  host: string;
  port: number;
  user?: string;
}

const EXAMPLE_SETTING = 'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/wildland_dev';

function getRemedy(errorCode: string | undefined, user: string): string {
  switch (errorCode) {
    case 'ENOENT':
    case 'ECONNREFUSED':
      return 'Start PostgreSQL:\n  sudo service postgresql start    (macOS: brew services start postgresql)';
    case '28000': // invalid_authorization_specification
      return `Create the role:\n  sudo -u postgres createuser --createdb ${user}`;
    case '42501': // insufficient_privilege
      return `Allow the role to create databases:\n  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
    default:
      return 'Check the host, user and password (PGHOST, PGUSER and PGPASSWORD, or DATABASE_URL).';
  }
}

/** Explains why the development or test database is unavailable, with the command that fixes it. */
export function describePostgresError(
  error: { code?: string; message: string },
  { host, port, user = '' }: ConnectionTarget,
): string {
  return [
    `Cannot use PostgreSQL at ${host}:${port} as "${user}": ${error.message || String(error.code)}`,
    getRemedy(error.code, user),
    `To use another server, set this in the environment or in .env:\n  ${EXAMPLE_SETTING}`,
  ].join('\n\n');
}
