import {formatPhone, type User} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import type {Field} from '../components';
import {useRegionOptions} from './use-options';

export const accountErrorFields = {
  phone_in_use: 'phone',
  email_in_use: 'email',
  region_required: 'regionId',
  region_inactive: 'regionId',
  salesman_invalid: 'assignedSalesmanId',
  role_in_use: 'role',
} as const;

export function accountValues(account: User) {
  const {role, name, phone, email, regionId, assignedSalesmanId, shopName, address, taxId} =
    account;
  return {
    role,
    name,
    phone: formatPhone(phone ?? ''),
    email,
    regionId,
    assignedSalesmanId,
    shopName,
    address,
    taxId,
  };
}

/** The fields that a salesman's and an admin's account forms share. */
export function useAccountFields(initial?: Pick<User, 'regionId' | 'regionName'>) {
  const {t} = useTranslation();
  return {
    shopName: {
      name: 'shopName',
      kind: 'text',
      label: t('users.fields.shopName'),
      input: {autoCapitalize: 'words'},
    },
    ownerName: {
      name: 'name',
      kind: 'text',
      label: t('users.fields.ownerName'),
      input: {autoCapitalize: 'words'},
    },
    phone: {
      name: 'phone',
      kind: 'phone',
      label: t('users.fields.phone'),
      hint: t('users.fields.phoneHint'),
    },
    region: {
      name: 'regionId',
      kind: 'picker',
      label: t('common.region'),
      useOptions: useRegionOptions,
      known: [{value: initial?.regionId, label: initial?.regionName}],
      required: true,
    },
    address: {name: 'address', kind: 'multiline', label: t('users.fields.address'), optional: true},
    taxId: {
      name: 'taxId',
      kind: 'text',
      label: t('users.fields.taxId'),
      optional: true,
      input: {autoCapitalize: 'characters'},
    },
  } as const satisfies Record<string, Field>;
}
