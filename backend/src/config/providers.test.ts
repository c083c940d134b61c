import { configureGoogle, configureMailer } from './providers';
import { parseSettings } from './settings';

const DATABASE_URL = 'postgres://127.0.0.1/crossweight';

it('configures neither Google nor mail by default', () => {
  const settings = parseSettings({ DATABASE_URL });
  expect([configureGoogle(settings), configureMailer(settings)]).toEqual([null, null]);
});

it("derives Google's callback and return URLs from PUBLIC_URL", () => {
  const settings = parseSettings({
    DATABASE_URL,
    GOOGLE_CLIENT_ID: 'id',
    GOOGLE_CLIENT_SECRET: 'secret',
    PUBLIC_URL: 'https://localhost/',
  });
  expect(configureGoogle(settings)).toMatchObject({
    callbackUrl: 'https://localhost/auth/google/callback',
    returnUrlPrefixes: ['crossweight://', 'https://localhost/app/'],
  });
});
