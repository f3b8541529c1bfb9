import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { isLoopbackUrl } from '../config.js';
import { ApiError } from '../domain/ApiError.js';

export type Email = { subject: string; text: string; html?: string };

export type Mailer = { sendEmail(recipient: string, email: Email): Promise<void> };

const SMTP_TIMEOUT_MS = 10_000;

const smtpErrorSchema = z.object({ code: z.string() });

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
      try {
        await transport.sendMail({ from: sender, to: recipient, ...email });
      } catch (error) {
        // An SMTP server's message can hold the recipient, so only the error code is reported.
        const cause = smtpErrorSchema.safeParse(error).data?.code ?? 'unknown';
        throw new ApiError('email_unavailable', `The SMTP request failed (${cause})`);
      }
    },
  };
}
