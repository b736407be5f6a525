import {userRoutes, type User} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet, Notice} from '../../../components';
import {accountValues, useAccountFields} from '../../../hooks/use-account-fields';
import {useWrite} from '../../../hooks/use-write';
import {usersApi} from '../../../services/users.api';

export function ContactSheet({shop, onClose}: {shop: User; onClose(): void}) {
  const {t} = useTranslation();
  const {shopName, ownerName, address} = useAccountFields();
  const [update] = useWrite(usersApi.update);
  return (
    <FormSheet
      title={t('retailers.contact')}
      icon="store-edit-outline"
      schema={userRoutes.update.input}
      fixed={{id: shop.id}}
      initial={accountValues(shop)}
      fields={[
        {...shopName, required: true},
        ownerName,
        address,
        <Notice icon="lock-outline" message={t('retailers.adminOnly')} />,
      ]}
      successMessage={t('common.saved')}
      onSubmit={update}
      onClose={onClose}
    />
  );
}
