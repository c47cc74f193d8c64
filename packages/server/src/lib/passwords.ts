import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

// One of OWASP's recommended settings. It is stored with each hash, so it can be raised later.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

const derive = (password: string, salt: string, cost: typeof COST): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, cost, (error, key) => (error ? reject(error) : resolve(key)));
  });

export async function sealPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long without a stored hash as with one, so that timing does not tell which addresses have accounts. */
export async function passwordMatches(password: string, stored: string | undefined): Promise<boolean> {
  if (!stored) return sealPassword(password).then(() => false);
  const [, N, r, p, salt, key] = stored.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
