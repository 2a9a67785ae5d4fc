import cors from "cors";
import express, { type Express } from "express";
import type { GoogleVerifier } from "../src/auth/google-verifier";
import { createRefusalError } from "../src/errors";
import type { Mail, Mailer } from "../src/mailer";
import { DEFAULT_RATE_LIMITS, type RateLimits } from "../src/rate-limiter";

export type Inbox = Mailer & { mails: Mail[] };

// Automated tests sign up more users from one address than any club does.
const UNLIMITED = { points: 1_000_000, duration: 60 };

export const DEV_RATE_LIMITS: RateLimits = {
  ...DEFAULT_RATE_LIMITS,
  requestsPerAccount: UNLIMITED,
  signInsPerAddress: UNLIMITED,
  signUpsPerAddress: UNLIMITED,
  resetsPerAddress: UNLIMITED,
};

/** Accepts "dev-google:EMAIL:NAME" as an ID token. */
export const devGoogleVerifier: GoogleVerifier = {
  verifyIdToken(idToken) {
    const [prefix, email, name] = idToken.split(":");
    if (prefix === "dev-google" && email) return Promise.resolve({ subject: email, email, name });
    return Promise.reject(
      createRefusalError({
        code: "invalid_google_token",
        message: "The development server does not check real Google accounts",
        detail: 'idToken does not have the form "dev-google:EMAIL:NAME"',
      }),
    );
  },
};

/** A mailer that keeps its mail, and prints it through `printText`. */
export function createInbox(printText?: (text: string) => void): Inbox {
  const mails: Mail[] = [];
  return {
    mails,
    sendMail(mail) {
      mails.push(mail);
      printText?.(`Mail to ${mail.to}: ${mail.subject}\n${mail.text}`);
      return Promise.resolve();
    },
  };
}

/** Lets the browser preview call the API, and serves an address's last mail at /dev/mail?to=. */
export function createDevHost(inbox: Inbox): Express {
  return express()
    .use(cors({ maxAge: 600 }))
    .get("/dev/mail", (request, response) => {
      const mail = inbox.mails.findLast(({ to }) => to === request.query.to);
      response.status(mail ? 200 : 404).json(mail ?? null);
    });
}
