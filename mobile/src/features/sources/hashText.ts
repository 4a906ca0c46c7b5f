const MODULUS = 2 ** 45 - 55;
const MULTIPLIER = 251;

/** A short polynomial hash for ids. It is not cryptographic. The intermediate values stay below 2^53. */
export function hashText(text: string): string {
  let hash = 1;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * MULTIPLIER + text.charCodeAt(index)) % MODULUS;
  }
  return hash.toString(36);
}
