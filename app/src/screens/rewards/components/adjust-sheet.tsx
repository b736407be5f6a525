import {pointsRoutes} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChips, FormSheet} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {pointsApi} from '../../../services/rewards.api';

// The sign is chosen with chips, since a typed minus is easily missed.
const {input} = pointsRoutes.adjust;
const unsigned = input.extend({delta: input.shape.delta.min(1)});

interface AdjustSheetProps {
  userId: string;
  name: string | undefined;
  onClose(): void;
}

export function AdjustSheet({userId, name, onClose}: AdjustSheetProps) {
  const {t} = useTranslation();
  const [adjust] = useWrite(pointsApi.adjust);
  const [sign, setSign] = useState(1);
  const direction = (
    <FilterChips
      wrap
      label={t('points.adjust.direction')}
      options={[
        {value: 1, label: t('common.add')},
        {value: -1, label: t('points.adjust.deduct')},
      ]}
      value={sign}
      onChange={setSign}
    />
  );
  return (
    <FormSheet
      title={t('points.adjust.title')}
      subtitle={name}
      icon="plus-minus-variant"
      schema={unsigned}
      fixed={{userId}}
      fields={[
        direction,
        {name: 'delta', kind: 'whole', label: t('points.title')},
        {
          name: 'reason',
          kind: 'multiline',
          label: t('common.reason'),
          hint: t('points.adjust.reasonHint'),
        },
      ]}
      submitLabel={t(sign > 0 ? 'points.adjust.addPoints' : 'points.adjust.deductPoints')}
      successMessage={t('points.adjust.done')}
      onSubmit={adjustment => adjust({...adjustment, delta: sign * adjustment.delta})}
      onClose={onClose}
    />
  );
}
