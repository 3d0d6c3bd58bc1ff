import type { Mail, Mailer } from '@catkin/api/adapters/mailer';

export interface ReceivedMail extends Mail {
  code: string | undefined;
}

/** Keeps mail instead of sending it. */
export class Inbox implements Mailer {
  /** Newest first. */
  readonly mails: ReceivedMail[] = [];

  constructor(private readonly onMail?: (mail: ReceivedMail) => void) {}

  async send(mail: Mail): Promise<void> {
    const received = { ...mail, code: /\b\d{6}\b/.exec(mail.text)?.[0] };
    this.mails.unshift(received);
    this.onMail?.(received);
  }

  codeFor(address: string): string | undefined {
    return this.mails.find(({ to }) => to === address)?.code;
  }
}
