import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults: 19 MiB of memory and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  password: string,
  passwordHash: string | null,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize('NFKC'));

  // The same work is done without a hash, so response time does not reveal whether an account exists.
  await hashPassword(password);
  return false;
}
