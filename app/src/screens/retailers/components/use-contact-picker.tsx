import {formatPhone, phone} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, Notice, type SetField} from '../../../components';
import {useDevice} from '../../../context/device.context';

interface Choice {
  name: string;
  numbers: string[];
  set: SetField<'phone'>;
}

/** An address book often holds one number twice, spelled two ways. */
const distinct = (numbers: string[]) => [
  ...new Set(numbers.map(number => formatPhone(phone.safeParse(number).data ?? number))),
];

/** The button beside a phone field, with the notice and the sheet that picking may need. */
export function useContactPicker() {
  const {t} = useTranslation();
  const {contacts} = useDevice();
  const [trouble, setTrouble] = useState<'denied' | 'noNumber' | 'unavailable'>();
  const [choice, setChoice] = useState<Choice>();

  async function pick(set: SetField<'phone'>) {
    setTrouble(undefined);
    const contact = await contacts?.pick().catch(() => 'unavailable' as const);
    if (!contact || contact === 'cancelled') return;
    if (typeof contact === 'string') return setTrouble(contact);
    const numbers = distinct(contact.phones);
    if (numbers.length === 0) setTrouble('noNumber');
    else if (numbers.length === 1) set('phone', numbers[0]);
    else setChoice({name: contact.name, numbers, set});
  }

  const button = {
    icon: 'contacts-outline',
    label: t('retailers.contacts.pick'),
    onPress: pick,
  } as const;
  return {
    accessory: contacts && trouble !== 'denied' ? button : undefined,
    notice: trouble && <Notice message={t(`retailers.contacts.${trouble}`)} />,
    sheet: choice && (
      <ActionSheet
        title={t('retailers.contacts.which')}
        subtitle={choice.name}
        actions={choice.numbers.map(number => ({
          label: number,
          icon: 'phone-outline',
          onPress: () => choice.set('phone', number),
        }))}
        onClose={() => setChoice(undefined)}
      />
    ),
  };
}
