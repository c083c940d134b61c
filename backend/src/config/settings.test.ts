import { parseSettings } from './settings';

const DATABASE_URL = 'postgres://127.0.0.1/crossweight';

it('needs only DATABASE_URL and listens on loopback by default', () => {
  expect(parseSettings({ DATABASE_URL })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

it('treats an empty variable as unset', () => {
  expect(parseSettings({ DATABASE_URL, SMTP_URL: '' }).SMTP_URL).toBeUndefined();
});

it.each([
  ['DATABASE_URL', {}],
  ['PORT', { DATABASE_URL, PORT: 'eighty' }],
  ['SMTP_URL', { DATABASE_URL, SMTP_URL: 'localhost:25' }],
  ['GOOGLE_CLIENT_SECRET', { DATABASE_URL, GOOGLE_CLIENT_ID: 'id', PUBLIC_URL: 'https://localhost' }],
  ['PUBLIC_URL', { DATABASE_URL, GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' }],
])('names a missing or invalid %s', (name, environment) => {
  expect(() => parseSettings(environment)).toThrow(`${name}:`);
});
