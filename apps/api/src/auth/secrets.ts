import { hash, verify } from "@node-rs/argon2";

/** Hashes a password or a reset code with argon2id, the library's default. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize("NFC"));
}

/** Takes as long without a stored hash, so that timing does not reveal which accounts exist. */
export async function verifySecret(
  storedHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (storedHash) return verify(storedHash, secret.normalize("NFC"));
  await hashSecret(secret);
  return false;
}
