/** A repeatable generator of numbers from 0 to 1 (Park–Miller). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}
