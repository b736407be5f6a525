const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const SHAPE = new RegExp(`^[${CROCKFORD}]{16}$`);

export const PACK_CODE_RANDOM_BYTES = 15;

/* eslint-disable no-bitwise -- arithmetic in GF(32) */
/** A checksum over GF(32), which catches every wrong character and every swap of two. */
function checkCharacter(body: string): string {
  let sum = 0;
  for (const character of body) {
    sum = (sum ^ CROCKFORD.indexOf(character)) << 1;
    if (sum >= 32) sum ^= 0b100101;
  }
  return CROCKFORD.charAt(sum);
}
/* eslint-enable no-bitwise */

/** Makes a code from `PACK_CODE_RANDOM_BYTES` bytes of a secure random source. */
export function packCodeFrom(randomBytes: Uint8Array): string {
  const body = Array.from(randomBytes, byte => CROCKFORD.charAt(byte % 32)).join('');
  return body + checkCharacter(body);
}

/** The code in typed or scanned text, or null if it holds none or fails its check. */
export function readPackCode(typed: string): string | null {
  const code = typed
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SHAPE.test(code) && code[15] === checkCharacter(code.slice(0, 15)) ? code : null;
}

/** A code as it is printed, in fours. */
export const formatPackCode = (code: string) => code.replace(/(.{4})(?=.)/g, '$1-');
