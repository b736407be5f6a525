import {formatPhone, type User} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Details, type Detail} from '../details';

interface AccountDetailsProps {
  account: Pick<User, 'phone' | 'email' | 'regionName' | 'address' | 'taxId'>;
  more?: readonly Detail[];
}

export function AccountDetails({account, more = []}: AccountDetailsProps) {
  const {t} = useTranslation();
  const {phone, email, regionName, address, taxId} = account;
  return (
    <Details
      items={[
        {label: t('users.fields.phone'), value: phone && formatPhone(phone)},
        {label: t('users.fields.email'), value: email},
        {label: t('common.region'), value: regionName},
        {label: t('users.fields.address'), value: address},
        {label: t('users.fields.taxId'), value: taxId},
        ...more,
      ]}
    />
  );
}
