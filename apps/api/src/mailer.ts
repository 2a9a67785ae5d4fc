import { createTransport } from "nodemailer";

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { sendMail(mail: Mail): Promise<void> };

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** Off loopback, a server that offers no TLS gets no mail. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // Nodemailer takes its options from the URL's query and ignores any passed beside a URL.
  const isLoopback = LOOPBACK_HOSTNAMES.includes(url.hostname);
  url.searchParams.set(isLoopback ? "ignoreTLS" : "requireTLS", "true");
  const transport = createTransport(url.href, { from });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
