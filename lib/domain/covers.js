const POSTER_COUNT = 16;

/** Returns 0 to 15. The last digit of a UUID is uniformly distributed, so it is the hash. */
export function getPosterIndex(id) {
  return Number.parseInt(id.slice(-1), 36) % POSTER_COUNT;
}
