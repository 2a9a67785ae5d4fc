import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

export type ReceivedMail = { recipients: string[]; source: string };

/** Starts a mail server that offers no TLS, until the test ends. */
export async function startSmtpServer(
  host = "127.0.0.1",
): Promise<{ url: string; mails: ReceivedMail[] }> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      text(stream).then((source) => {
        mails.push({ recipients, source });
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, host);
  await once(server, "listening");
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return { url: `smtp://${host}:${(server.address() as AddressInfo).port}`, mails };
}
