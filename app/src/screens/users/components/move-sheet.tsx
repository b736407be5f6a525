import {retailerRoutes} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet, Notice} from '../../../components';
import {useSalesmanOptions} from '../../../hooks/use-options';
import {useWrite} from '../../../hooks/use-write';
import {retailersApi} from '../../../services/users.api';

export function MoveSheet({retailerIds, onClose}: {retailerIds: string[]; onClose(): void}) {
  const {t} = useTranslation();
  const [move] = useWrite(retailersApi.move);
  const count = retailerIds.length;
  return (
    <FormSheet
      title={t('users.move.counted', {count})}
      icon="account-switch-outline"
      schema={retailerRoutes.move.input}
      fixed={{retailerIds}}
      fields={[
        {
          name: 'assignedSalesmanId',
          kind: 'picker',
          label: t('users.move.to'),
          useOptions: useSalesmanOptions,
        },
        <Notice message={t('users.move.effect')} />,
      ]}
      errorFields={{salesman_invalid: 'assignedSalesmanId'}}
      submitLabel={t('users.move.action')}
      successMessage={t('users.move.done', {count})}
      onSubmit={move}
      onClose={onClose}
    />
  );
}
