import {billRoutes, ledgerRoutes} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {FormSheet, Notice, type FieldsOf, type SheetHeading} from '../../../components';
import {billErrorFields, billFields, newBillValues} from '../../../components/ledger/bill-fields';
import {useWrite} from '../../../hooks/use-write';
import {ledgerApi} from '../../../services/ledger.api';
import {today} from '../../../utils/dates';
import {billPicker, orderPicker, reasonField} from '../fields';

interface EntryFormProps extends SheetHeading {
  retailerId: string;
  successMessage: string;
}

const adjustmentFields = (t: TFunction): FieldsOf<typeof ledgerRoutes.addCharge.input> => [
  {name: 'amount', kind: 'amount', label: t('ledger.amountWithTax')},
  reasonField(),
  {name: 'date', kind: 'date', label: t('ledger.date'), max: today()},
  {name: 'reference', kind: 'text', label: t('ledger.voucherNo'), optional: true},
];

export function BillSheet({retailerId, ...sheet}: EntryFormProps) {
  const {t} = useTranslation();
  const [attach] = useWrite(ledgerApi.attachBill);
  return (
    <FormSheet
      {...sheet}
      schema={billRoutes.attach.input}
      fixed={{retailerId}}
      initial={newBillValues()}
      fields={[<Notice key="use" message={t('ledger.add.billHint')} />, ...billFields()]}
      errorFields={billErrorFields}
      onSubmit={bill => attach(bill)}
    />
  );
}

export function ChargeSheet({retailerId, ...sheet}: EntryFormProps) {
  const {t} = useTranslation();
  const [addCharge] = useWrite(ledgerApi.addCharge);
  return (
    <FormSheet
      {...sheet}
      schema={ledgerRoutes.addCharge.input}
      fixed={{retailerId}}
      initial={{date: today()}}
      fields={adjustmentFields(t)}
      errorFields={{dated_in_future: 'date'}}
      onSubmit={charge => addCharge(charge)}
    />
  );
}

interface CreditNoteSheetProps extends EntryFormProps {
  returnFields?: FieldsOf<typeof ledgerRoutes.addCreditNote.input>;
}

export function CreditNoteSheet({retailerId, returnFields = [], ...sheet}: CreditNoteSheetProps) {
  const {t} = useTranslation();
  const [addCreditNote] = useWrite(ledgerApi.addCreditNote);
  return (
    <FormSheet
      {...sheet}
      schema={ledgerRoutes.addCreditNote.input}
      fixed={{retailerId}}
      initial={{date: today()}}
      fields={[...returnFields, ...adjustmentFields(t), billPicker(retailerId)]}
      errorFields={{dated_in_future: 'date', return_too_big: 'returnedValue'}}
      onSubmit={note => addCreditNote(note)}
    />
  );
}

export function ReturnSheet(props: EntryFormProps) {
  const {t} = useTranslation();
  return (
    <CreditNoteSheet
      {...props}
      returnFields={[
        orderPicker(props.retailerId),
        {
          name: 'returnedValue',
          kind: 'amount',
          label: t('ledger.returnedValue'),
          hint: t('ledger.add.returnHint'),
          required: true,
        },
      ]}
    />
  );
}
