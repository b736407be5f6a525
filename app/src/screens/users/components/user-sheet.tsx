import {roles, userRoutes, type NewUser, type Role, type User} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {
  accountErrorFields,
  accountValues,
  useAccountFields,
} from '../../../hooks/use-account-fields';
import {useSalesmanOptions} from '../../../hooks/use-options';
import {useUser} from '../../../hooks/use-session';
import {useWrite} from '../../../hooks/use-write';
import {usersApi} from '../../../services/users.api';

interface UserSheetProps {
  /** The one to edit. Without it the sheet adds a user, starting from `role`. */
  user?: User;
  role?: Role;
  onClose(): void;
}

export function UserSheet({user, role: firstRole = 'retailer', onClose}: UserSheetProps) {
  const {t} = useTranslation();
  const isOther = useUser().id !== user?.id;
  const {shopName, ownerName, phone, region, address, taxId} = useAccountFields(user);
  const [create] = useWrite(usersApi.create);
  const [update] = useWrite(usersApi.update);
  const save = (details: NewUser) => (user ? update({...details, id: user.id}) : create(details));
  return (
    <FormSheet
      title={t(user ? 'users.edit' : 'users.add')}
      icon={user ? 'account-edit-outline' : 'account-plus-outline'}
      schema={userRoutes.create.input}
      initial={user ? accountValues(user) : {role: firstRole}}
      fixed={isOther ? undefined : {role: 'admin'}}
      fields={({role}) => [
        isOther && {
          name: 'role',
          kind: 'choice',
          label: t('users.fields.role'),
          options: roles.map(value => ({value, label: t(`common.roles.${value}`)})),
        },
        (role === 'retailer' || !!user?.shopName) && {...shopName, optional: true},
        role === 'retailer' ? ownerName : {...ownerName, label: t('common.name')},
        phone,
        {name: 'email', kind: 'email', label: t('users.fields.email'), optional: true},
        role !== 'admin' && region,
        role === 'retailer' && {
          name: 'assignedSalesmanId',
          kind: 'picker',
          label: t('common.roles.salesman'),
          hint: t('users.fields.salesmanHint'),
          optional: true,
          useOptions: useSalesmanOptions,
          known: [{value: user?.assignedSalesmanId, label: user?.assignedSalesmanName}],
        },
        address,
        role === 'retailer' && taxId,
      ]}
      errorFields={accountErrorFields}
      successMessage={t(user ? 'common.saved' : 'users.added')}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
