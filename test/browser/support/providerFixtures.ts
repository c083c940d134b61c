import { createSmtpMailer } from '../../../backend/src/providers/mailer';
import { startGoogleStandIn } from '../../../dev/standIns/googleProvider';
import { startTestMailServer, type TestMailServer } from '../../support/mailServer';
import { startTestServer } from '../../support/server';
import { test as base } from './fixtures';

interface Providers {
  serverUrl: string;
  mailServer: TestMailServer;
}

/** Runs the production browser build on a server whose Google and SMTP endpoints are on loopback. */
export const test = base.extend<object, { providers: Providers }>({
  providers: [
    async ({}, provide) => {
      const [google, mailServer] = await Promise.all([startGoogleStandIn(), startTestMailServer()]);
      const server = await startTestServer({
        buildGoogleOptions: google.buildOptions,
        mailer: createSmtpMailer(mailServer.url, 'no-reply@example.com'),
      });
      await provide({ serverUrl: server.url, mailServer });
      await Promise.all([server.stop(), google.close(), mailServer.close()]);
    },
    { scope: 'worker' },
  ],

  async baseURL({ providers }, provide) {
    await provide(providers.serverUrl);
  },
});
