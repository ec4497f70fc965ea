import { expect, test } from 'vitest';
import { parseConfig } from './config';

const environment = {
  DATABASE_URL: 'postgres://db.example.com/wildland',
  DESKTOP_APP_URL: 'https://map.example.com',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'sign-in@example.com',
};

test('listens on loopback by default', () => {
  expect(parseConfig(environment).HOST).toBe('127.0.0.1');
});

test('names a missing variable', () => {
  expect(() => parseConfig({ ...environment, DATABASE_URL: undefined })).toThrow(
    'DATABASE_URL: Required, but not set',
  );
});

test('names an invalid variable', () => {
  expect(() => parseConfig({ ...environment, PORT: 'http' })).toThrow('PORT: ');
});

test('refuses a DESKTOP_APP_URL without a scheme, which would break every mailed link', () => {
  expect(() => parseConfig({ ...environment, DESKTOP_APP_URL: 'map.example.com:443' })).toThrow(
    'DESKTOP_APP_URL: Expected an http:// or https:// URL',
  );
});

test('does not repeat an invalid DATABASE_URL, which can contain a password', () => {
  expect(() => parseConfig({ ...environment, DATABASE_URL: 'mysql://app:secret@db' })).toThrow(
    /DATABASE_URL: Expected a postgres:\/\/ URL$/,
  );
});
