import {type SalesmanTarget, targetRoutes} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {targetsApi} from '../../../services/commission.api';
import {formatMonth} from '../../../utils/dates';
import {formatCount} from '../../../utils/numbers';
import {WithdrawButton} from './withdraw-button';

export function TargetSheet({row, onClose}: {row: SalesmanTarget; onClose(): void}) {
  const {t} = useTranslation();
  const [set] = useWrite(targetsApi.set);
  const [withdraw, {busy}] = useWrite(targetsApi.withdraw);
  const {salesmanId, month, name, target, earlierTarget} = row;
  const offered = target ?? earlierTarget;
  return (
    <FormSheet
      title={name}
      icon="target"
      schema={targetRoutes.set.input}
      fixed={{salesmanId, month}}
      initial={{amount: offered === null ? null : formatCount(offered / 100)}}
      fields={[
        {
          name: 'amount',
          kind: 'amount',
          label: t('commission.targets.forMonth', {month: formatMonth(month)}),
          hint: t('commission.targets.hint'),
        },
        target !== null && (
          <WithdrawButton
            variant="danger-outline"
            label={t('commission.targets.remove')}
            busy={busy}
            withdraw={() => withdraw({salesmanId, month})}
            onDone={onClose}
          />
        ),
      ]}
      onSubmit={set}
      onClose={onClose}
    />
  );
}
