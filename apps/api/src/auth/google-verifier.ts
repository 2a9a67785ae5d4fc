import { createRemoteJWKSet, errors, jwtVerify } from "jose";
import { z } from "zod";
import { ApiError } from "../errors";

export type GoogleIdentity = { subject: string; email: string; name: string | undefined };
export type GoogleVerifier = { verifyIdToken(idToken: string): Promise<GoogleIdentity> };

const GOOGLE_KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs";
const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

// These mean that the key set could not be fetched, so they say nothing about the token.
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const claimsSchema = z.object({
  sub: z.string(),
  email: z.string().toLowerCase(),
  email_verified: z.literal(true),
  name: z.string().optional(),
});

export function createGoogleVerifier(
  clientIds: string[],
  keySetUrl = GOOGLE_KEY_SET_URL,
): GoogleVerifier {
  const keySet = createRemoteJWKSet(new URL(keySetUrl));
  const options = {
    issuer: GOOGLE_ISSUERS,
    audience: clientIds,
    algorithms: ["RS256"],
    requiredClaims: ["exp"],
  };
  return {
    async verifyIdToken(idToken) {
      const { payload } = await jwtVerify(idToken, keySet, options).catch((error: unknown) => {
        const isTokenError =
          error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code);
        throw isTokenError ? createInvalidTokenError(error.message) : error;
      });
      const claims = claimsSchema.safeParse(payload).data;
      if (!claims) {
        throw createInvalidTokenError("expected claims sub, email and email_verified: true");
      }
      return { subject: claims.sub, email: claims.email, name: claims.name };
    },
  };
}

function createInvalidTokenError(reason: string): ApiError {
  return new ApiError(401, {
    code: "invalid_google_token",
    message: "Google could not confirm this account. Try again, or use your e-mail and password.",
    detail: `idToken was refused: ${reason}`,
  });
}
