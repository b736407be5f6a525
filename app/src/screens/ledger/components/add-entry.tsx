import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, AddButton} from '../../../components';
import type {Shop} from '../shop';
import {BillSheet, ChargeSheet, CreditNoteSheet, ReturnSheet} from './entry-forms';
import {entryLooks} from './ledger-row';

const forms = [
  {name: 'bill', look: entryLooks.bill, Sheet: BillSheet},
  {name: 'return', look: {icon: 'package-variant', tone: 'violet'}, Sheet: ReturnSheet},
  {name: 'creditNote', look: entryLooks.credit_note, Sheet: CreditNoteSheet},
  {name: 'charge', look: entryLooks.charge, Sheet: ChargeSheet},
] as const;

/** An admin's button for every kind of entry but a payment. */
export function AddEntry({retailerId, shopName}: Shop) {
  const {t} = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [form, setForm] = useState<(typeof forms)[number]>();
  return (
    <>
      <AddButton label={t('ledger.add.title')} onPress={() => setChoosing(true)} />
      {choosing && (
        <ActionSheet
          title={t('ledger.add.title')}
          subtitle={shopName}
          actions={forms.map(each => ({
            ...each.look,
            label: t(`ledger.add.${each.name}`),
            onPress: () => setForm(each),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
      {form && (
        <form.Sheet
          {...form.look}
          retailerId={retailerId}
          title={t(`ledger.add.${form.name}`)}
          subtitle={shopName}
          successMessage={t('ledger.add.done')}
          onClose={() => setForm(undefined)}
        />
      )}
    </>
  );
}
