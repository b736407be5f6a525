import type {billRoutes} from '@brakeline/contract';
import {i18n} from '../../i18n';
import {addDays, today} from '../../utils/dates';
import type {FieldsOf} from '../form/field';

const USUAL_CREDIT_DAYS = 30;

/** What every bill form asks. */
export const billFields = (): FieldsOf<typeof billRoutes.attach.input> => [
  {
    name: 'billNo',
    kind: 'text',
    label: i18n.t('ledger.billNo'),
    input: {autoCapitalize: 'characters', autoCorrect: false},
  },
  {name: 'amount', kind: 'amount', label: i18n.t('ledger.amountWithTax')},
  {
    name: 'billDate',
    kind: 'date',
    label: i18n.t('ledger.billDate'),
    onChange: (day, set) => set('dueDate', addDays(String(day), USUAL_CREDIT_DAYS)),
  },
  {name: 'dueDate', kind: 'date', label: i18n.t('ledger.dueDate')},
  {name: 'fileUrl', kind: 'photos', label: i18n.t('ledger.billCopy'), pdf: true, optional: true},
];

export const newBillValues = () => ({
  billDate: today(),
  dueDate: addDays(today(), USUAL_CREDIT_DAYS),
});

export const billErrorFields = {bill_number_in_use: 'billNo'} as const;
