import {useTranslation} from 'react-i18next';
import {ButtonPair, Notice, toast, useConfirm} from '../../../components';
import type {OutboxItem} from '../../../features/outbox.slice';
import {useOutbox} from '../../../hooks/use-outbox';
import {failureText} from '../../../i18n';
import {announce} from '../announce';
import {ItemRow} from './item-row';

export function RefusedItem({item, onFix}: {item: OutboxItem; onFix(): void}) {
  const {t} = useTranslation();
  const outbox = useOutbox();
  const confirm = useConfirm();

  async function discard() {
    const confirmed = await confirm({
      title: t(`outbox.discard.${item.kind}`),
      message: t('outbox.discard.message'),
      confirmLabel: t('common.form.discard'),
      danger: true,
    });
    if (confirmed) await outbox.dismiss(item).catch(toast.failure);
  }

  function remedy() {
    if (item.failure?.code === 'price_changed') {
      return {label: t('outbox.order.review'), onPress: onFix};
    }
    if (item.kind === 'payment') return {label: t('outbox.payment.fix'), onPress: onFix};
    return {
      label: t('outbox.sendAgain'),
      onPress: () => outbox.resend(item).then(announce, toast.failure),
    };
  }

  return (
    <ItemRow item={item}>
      <Notice tone="warning" message={failureText(item.failure)} />
      <ButtonPair
        secondary={{label: t('common.form.discard'), variant: 'danger-outline', onPress: discard}}
        primary={remedy()}
      />
    </ItemRow>
  );
}
