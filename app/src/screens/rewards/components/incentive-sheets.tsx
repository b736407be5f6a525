import {incentiveRoutes, type Incentive} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {incentivesApi} from '../../../services/rewards.api';

const incentiveFields = (t: TFunction) =>
  [
    {name: 'title', kind: 'text', label: t('rewards.incentives.name')},
    {name: 'pointsCost', kind: 'whole', label: t('rewards.incentives.cost')},
    {
      name: 'stock',
      kind: 'whole',
      label: t('rewards.incentives.stock'),
      hint: t('rewards.incentives.stockHint'),
    },
    {name: 'imageUrl', kind: 'photos', label: t('rewards.incentives.picture'), optional: true},
  ] as const;

export function NewIncentiveSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const [create] = useWrite(incentivesApi.create);
  return (
    <FormSheet
      title={t('rewards.incentives.add')}
      icon="gift-outline"
      schema={incentiveRoutes.create.input}
      fields={incentiveFields(t)}
      successMessage={t('common.saved')}
      onSubmit={create}
      onClose={onClose}
    />
  );
}

export function EditIncentiveSheet({incentive, onClose}: {incentive: Incentive; onClose(): void}) {
  const {t} = useTranslation();
  const [update] = useWrite(incentivesApi.update);
  return (
    <FormSheet
      title={t('rewards.incentives.edit')}
      icon="gift-outline"
      schema={incentiveRoutes.update.input}
      fields={incentiveFields(t)}
      initial={incentive}
      fixed={{id: incentive.id, stockSeen: incentive.stock}}
      successMessage={t('common.saved')}
      onSubmit={update}
      onClose={onClose}
    />
  );
}
