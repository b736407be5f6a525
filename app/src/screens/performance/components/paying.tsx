import {type Commission, formatRupees, type Paise, type Payout} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Text, toast, useConfirm} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {commissionApi} from '../../../services/commission.api';

function useAskThenMark() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return async (name: string, amount: Paise, mark: () => Promise<unknown>) => {
    const confirmed = await confirm({
      icon: 'cash-check',
      title: t('commission.paying.question', {amount: formatRupees(amount)}),
      message: t('commission.paying.consequence', {name}),
      confirmLabel: t('commission.paying.mark'),
    });
    if (confirmed)
      await mark().then(() => toast.success(t('commission.paying.done')), toast.failure);
  };
}

export function MarkPaidButton({commission}: {commission: Commission}) {
  const {t} = useTranslation();
  const askThenMark = useAskThenMark();
  const [markPaid, {busy}] = useWrite(commissionApi.markPaid);
  const {id, salesmanName, amount} = commission;
  return (
    <Button
      variant="tint"
      label={t('commission.paying.mark')}
      busy={busy}
      onPress={() => askThenMark(salesmanName, amount, () => markPaid({id}))}
    />
  );
}

export function PayoutCard({name, payout}: {name: string; payout: Payout}) {
  const {t} = useTranslation();
  const askThenMark = useAskThenMark();
  const [markAllPaid, {busy}] = useWrite(commissionApi.markAllPaid);
  return (
    <Card>
      <View>
        <Text variant="label">{t('commission.paying.owedTo', {name})}</Text>
        <Text variant="display">{formatRupees(payout.amount)}</Text>
        <Text variant="caption">{t('commission.paying.entries', {count: payout.count})}</Text>
      </View>
      <Button
        icon="cash-check"
        label={t('commission.paying.markAll')}
        busy={busy}
        onPress={() => askThenMark(name, payout.amount, () => markAllPaid(payout))}
      />
    </Card>
  );
}
