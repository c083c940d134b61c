import type { Mailer } from '../../backend/src/providers/mailer';

export const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail stand-in\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};
