import {batchRoutes, limits} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {useProductOptions} from '../../../hooks/use-options';
import {useWrite} from '../../../hooks/use-write';
import {batchesApi} from '../../../services/batches.api';

export function NewBatchSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [create] = useWrite(batchesApi.create);
  return (
    <FormSheet
      title={t('batches.create.title')}
      icon="qrcode-plus"
      schema={batchRoutes.create.input}
      initial={{active: true}}
      fields={[
        {
          name: 'productId',
          kind: 'picker',
          label: t('common.part'),
          useOptions: useProductOptions,
        },
        {
          name: 'quantity',
          kind: 'whole',
          label: t('batches.create.quantity'),
          hint: t('batches.create.quantityHint', {limit: limits.batchCodes}),
        },
        {
          name: 'active',
          kind: 'switch',
          label: t('batches.create.release'),
          hint: t('batches.create.releaseHint'),
        },
      ]}
      submitLabel={t('batches.create.submit')}
      onSubmit={async batch => navigation.navigate('BatchDetail', {id: (await create(batch)).id})}
      onClose={onClose}
    />
  );
}
