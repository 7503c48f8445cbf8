const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567";
const BITS_PER_CHARACTER = 5;

/** Returns the RFC 4648 base32 of bytes, without padding. */
export function encodeBase32(bytes) {
  const bits = Array.from(bytes, (byte) => byte.toString(2).padStart(8, "0")).join("");
  const bitGroups = bits.match(/.{1,5}/g) ?? [];
  return bitGroups
    .map((group) => ALPHABET[Number.parseInt(group.padEnd(BITS_PER_CHARACTER, "0"), 2)])
    .join("");
}
