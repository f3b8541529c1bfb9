import { createTransport } from 'nodemailer';

import { isLoopbackUrl } from '../config.js';
import { ApiError } from '../domain/ApiError.js';
import { findErrorCode } from '../domain/findErrorCode.js';

export type Email = { subject: string; text: string; html?: string };

export type Mailer = {
  sendEmail(recipient: string, email: Email): Promise<void>;
  /** Connects and authenticates without sending anything. */
  verifyConnection(): Promise<void>;
};

const SMTP_TIMEOUT_MS = 10_000;

/** An SMTP server's message can hold the recipient, so only the error code is reported. */
function throwSmtpError(error: unknown): never {
  const cause = findErrorCode(error) ?? 'unknown';
  throw new ApiError('email_unavailable', `The SMTP request failed (${cause})`);
}

export function createMailer(smtpUrl: string, sender: string): Mailer {
  const url = new URL(smtpUrl);
  const transport = createTransport({
    host: url.hostname,
    port: url.port ? Number(url.port) : undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopbackUrl(url),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendEmail(recipient, email) {
      await transport.sendMail({ from: sender, to: recipient, ...email }).catch(throwSmtpError);
    },
    async verifyConnection() {
      await transport.verify().catch(throwSmtpError);
    },
  };
}
