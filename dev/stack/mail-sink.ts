import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

export interface Mail {
  to: string[];
  subject: string;
  text: string;
}

export interface MailSink {
  port: number;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It delivers every message to `onMail` only. */
export async function startMailSink(onMail: (mail: Mail) => void): Promise<MailSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, acknowledge): void {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address);
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = "", text = "" }) => onMail({ to, subject, text }))
        .then(() => acknowledge(), acknowledge);
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    port: (listener.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
