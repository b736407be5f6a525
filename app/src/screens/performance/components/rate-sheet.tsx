import {commissionRateRoutes} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {commissionRatesApi} from '../../../services/commission.api';
import {formatRate} from '../../../utils/numbers';
import {WithdrawButton} from './withdraw-button';

export interface RateHolder {
  /** Left out for the company. */
  salesmanId?: string;
  name: string;
  rate: number | null;
}

export function RateSheet({holder, onClose}: {holder: RateHolder; onClose(): void}) {
  const {t} = useTranslation();
  const [set] = useWrite(commissionRatesApi.set);
  const [withdraw, {busy}] = useWrite(commissionRatesApi.withdraw);
  const {salesmanId, name, rate} = holder;
  return (
    <FormSheet
      title={name}
      icon="percent"
      schema={commissionRateRoutes.set.input}
      fixed={{salesmanId}}
      initial={{rate: rate === null ? null : formatRate(rate)}}
      fields={[
        {
          name: 'rate',
          kind: 'rate',
          suffix: '%',
          label: t('commission.rates.rate'),
          hint: t('commission.rates.hint'),
        },
        !!salesmanId && rate !== null && (
          <WithdrawButton
            variant="tint"
            label={t('commission.rates.withdraw')}
            busy={busy}
            withdraw={() => withdraw({salesmanId})}
            onDone={onClose}
          />
        ),
      ]}
      onSubmit={set}
      onClose={onClose}
    />
  );
}
