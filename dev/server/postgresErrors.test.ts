import { expect, test } from 'vitest';
import { describePostgresError } from './postgresErrors';

const target = { host: '/var/run/postgresql', port: 5432, user: 'developer' };

test.each([
  ['ECONNREFUSED', 'sudo service postgresql start'],
  ['28000', 'sudo -u postgres createuser --createdb developer'],
  ['42501', 'ALTER ROLE "developer" CREATEDB'],
  ['28P01', 'PGPASSWORD'],
])('error code %s suggests %s', (code, expectedRemedy) => {
  expect(describePostgresError({ code, message: 'cause' }, target)).toContain(expectedRemedy);
});
