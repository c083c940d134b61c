import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface TestMailServer {
  url: string;
  /** The reset code in the latest message to `recipient`. */
  findResetCode(recipient: string): string | undefined;
  close(): Promise<void>;
}

/** A real SMTP server on loopback. A message is readable by the time its sender is acknowledged. */
export async function startTestMailServer(): Promise<TestMailServer> {
  const textsByRecipient = new Map<string, string | undefined>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, acknowledge) {
      simpleParser(stream).then(({ text }) => {
        for (const { address } of session.envelope.rcptTo) textsByRecipient.set(address, text);
        acknowledge();
      }, acknowledge);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    findResetCode: (recipient) => textsByRecipient.get(recipient)?.match(/^\d+$/m)?.[0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
