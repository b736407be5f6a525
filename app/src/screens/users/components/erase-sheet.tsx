import {deletionRoutes, type ListedDeletion} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet, Text} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {deletionsApi} from '../../../services/users.api';
import {DuesNotice} from './dues-notice';

export function EraseSheet({request, onClose}: {request: ListedDeletion; onClose(): void}) {
  const {t} = useTranslation();
  const [complete] = useWrite(deletionsApi.complete);
  const {id, role, name, shopName, balance} = request;
  return (
    <FormSheet
      title={t('users.deletions.question', {name})}
      subtitle={shopName ?? undefined}
      icon="account-remove-outline"
      tone="danger"
      schema={deletionRoutes.complete.input}
      fixed={{id}}
      fields={[
        balance !== 0 && <DuesNotice balance={balance} />,
        <Text>{t('users.deletions.erases')}</Text>,
        role === 'retailer' && <Text>{t('users.deletions.kept')}</Text>,
      ]}
      submitLabel={t('users.deletions.confirm')}
      successMessage={t('users.deletions.completed')}
      onSubmit={complete}
      onClose={onClose}
    />
  );
}
