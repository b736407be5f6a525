import * as z from 'zod';
import {failsWith} from './problems.ts';

export function taxIdCheckCharacter(firstFourteen: string): string {
  const sum = [...firstFourteen].reduce((total, character, index) => {
    const product = parseInt(character, 36) * (1 + (index % 2));
    return total + Math.floor(product / 36) + (product % 36);
  }, 0);
  return ((36 - (sum % 36)) % 36).toString(36).toUpperCase();
}

/** A GSTIN. Only its check character is tested: stricter patterns refuse real numbers. */
export const taxId = z
  .string()
  .overwrite(typed => typed.replace(/\s/g, '').toUpperCase())
  .refine(
    value => /^[0-9A-Z]{15}$/.test(value) && value[14] === taxIdCheckCharacter(value.slice(0, 14)),
    failsWith('tax_id_invalid'),
  );
