import { simpleParser } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

type ReceivedEmail = { recipient: string; subject: string; text: string; code?: string };

/** An SMTP server on loopback that delivers nothing and keeps each recipient's latest email. */
export class SmtpSink extends EventEmitter<{ email: [ReceivedEmail] }> {
  readonly latestEmails = new Map<string, ReceivedEmail>();
  isAvailable = true;

  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(this.isAvailable ? null : new Error('Service unavailable')),
    onData: (stream, session, callback) => {
      this.receiveEmail(stream, session).then(() => callback(), callback);
    },
  });

  /** Returns the sink's smtp:// address. */
  async listen(): Promise<string> {
    // A client that disconnects abruptly raises an error event, which would end the process.
    this.server.on('error', () => undefined);
    const socketServer = this.server.listen(0, '127.0.0.1');
    await once(socketServer, 'listening');
    return `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`;
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  reset(): void {
    this.latestEmails.clear();
    this.isAvailable = true;
  }

  private async receiveEmail(stream: Readable, session: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await simpleParser(stream);
    for (const { address } of session.envelope.rcptTo) {
      const email = { recipient: address, subject, text, code: text.match(/\b\d{6}\b/)?.[0] };
      this.latestEmails.set(address, email);
      this.emit('email', email);
    }
  }
}
