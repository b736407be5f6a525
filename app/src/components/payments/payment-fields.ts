import {paymentModes, type paymentRoutes} from '@brakeline/contract';
import {i18n} from '../../i18n';
import {today} from '../../utils/dates';
import type {Field, FieldsOf, ValuesOf} from '../form/field';

type Schema = typeof paymentRoutes.record.input;

/** What every payment form asks. */
export const paymentFields = ({mode}: ValuesOf<Schema>): FieldsOf<Schema> => [
  {name: 'amount', kind: 'amount', label: i18n.t('ledger.amount')},
  {
    name: 'mode',
    kind: 'choice',
    label: i18n.t('payments.mode'),
    options: paymentModes.map(value => ({value, label: i18n.t(`payments.modes.${value}`)})),
  },
  mode &&
    mode !== 'cash' && {
      name: 'reference',
      kind: 'text',
      label: i18n.t(`payments.references.${mode}`),
      input: {autoCapitalize: 'characters', autoCorrect: false},
    },
  mode === 'cheque'
    ? {name: 'paidOn', kind: 'date', label: i18n.t('payments.chequeDate')}
    : {name: 'paidOn', kind: 'date', label: i18n.t('payments.paidOn'), max: today()},
];

/** The photo waits in the outbox with its payment. */
export const receiptField = (): Field<'receiptUrl'> => ({
  name: 'receiptUrl',
  kind: 'photos',
  label: i18n.t('payments.receipt'),
  optional: true,
  hold: true,
});

export const paymentErrorFields = {paid_in_future: 'paidOn'} as const;
