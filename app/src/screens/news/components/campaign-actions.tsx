import type {Campaign} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Button, ButtonPair, toast, useConfirm} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {campaignsApi} from '../../../services/news.api';

const report = (write: Promise<unknown>, success: string) =>
  write.then(() => toast.success(success), toast.failure);

export function CampaignActions({campaign, onEdit}: {campaign: Campaign; onEdit(): void}) {
  const {id, status, timing} = campaign;
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [submit, submitting] = useWrite(campaignsApi.submit);
  const [withdraw, withdrawing] = useWrite(campaignsApi.withdraw);

  async function confirmAndWithdraw() {
    const confirmed =
      timing === 'ended' ||
      (await confirm({
        title: t('news.campaigns.withdrawQuestion'),
        message: t('news.campaigns.withdrawHint'),
        confirmLabel: t('news.campaigns.withdraw'),
        danger: true,
      }));
    if (confirmed) await report(withdraw({id}), t('news.campaigns.withdrawn'));
  }

  return status === 'draft' || status === 'rejected' ? (
    <ButtonPair
      secondary={{label: t('common.edit'), onPress: onEdit}}
      primary={{
        label: t('news.campaigns.submit'),
        busy: submitting.busy,
        onPress: () => report(submit({id}), t('news.campaigns.submitted')),
      }}
    />
  ) : (
    <Button
      variant="outline"
      label={t(timing === 'ended' ? 'news.campaigns.reuse' : 'news.campaigns.withdraw')}
      busy={withdrawing.busy}
      onPress={confirmAndWithdraw}
    />
  );
}
