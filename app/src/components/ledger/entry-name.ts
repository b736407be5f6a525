import type {LedgerEntry} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {paymentName} from '../payments/payment-row';

type Named = Pick<LedgerEntry, 'type' | 'reference'> &
  Partial<Pick<LedgerEntry, 'mode' | 'reverses' | 'bounced'>>;

/** What a ledger entry goes by: `BL/26-27/0931`, `Credit note CN-7`, `Cheque 004512 bounced`. */
export function entryName(t: TFunction, {type, reference, mode, reverses, bounced}: Named): string {
  if (reverses) {
    const name = entryName(t, {type: reverses, reference, mode});
    return t(bounced ? 'ledger.bouncedNamed' : 'ledger.reversedNamed', {name});
  }
  if (mode) return paymentName(t, {mode, reference});
  return type === 'bill' ? reference : `${t(`ledger.types.${type}`)} ${reference}`.trim();
}
