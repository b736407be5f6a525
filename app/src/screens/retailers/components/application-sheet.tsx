import {userRoutes, type User} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet, Notice} from '../../../components';
import {
  accountErrorFields,
  accountValues,
  useAccountFields,
} from '../../../hooks/use-account-fields';
import {useUser} from '../../../hooks/use-session';
import {useWrite} from '../../../hooks/use-write';
import {usersApi} from '../../../services/users.api';
import {useContactPicker} from './use-contact-picker';

/** Sends a new retailer for approval, or corrects a `shop` that was never approved. */
export function ApplicationSheet({shop, onClose}: {shop?: User; onClose(): void}) {
  const {t} = useTranslation();
  const salesman = useUser();
  const fields = useAccountFields(shop ?? salesman);
  const {accessory, notice, sheet} = useContactPicker();
  const [create] = useWrite(usersApi.create);
  const [update] = useWrite(usersApi.update);
  return (
    <FormSheet
      title={t(shop ? 'retailers.correct' : 'retailers.onboard')}
      icon="store-plus-outline"
      schema={userRoutes.create.input}
      fixed={{role: 'retailer'}}
      initial={shop ? accountValues(shop) : {regionId: salesman.regionId}}
      fields={[
        !!shop?.statusReason && <Notice tone="warning" message={shop.statusReason} />,
        {...fields.shopName, required: true},
        fields.ownerName,
        {...fields.phone, accessory},
        notice,
        fields.region,
        fields.address,
        fields.taxId,
        sheet,
      ]}
      errorFields={accountErrorFields}
      submitLabel={t('retailers.submit')}
      successMessage={t('retailers.submitted')}
      onSubmit={details => (shop ? update({...details, id: shop.id}) : create(details))}
      onClose={onClose}
    />
  );
}
