import type {OrderDetail} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ReasonSheet} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {ordersApi} from '../../../services/orders.api';

export function CancelOrder({order: {id, billed}}: {order: OrderDetail}) {
  const {t} = useTranslation();
  const [changeStatus] = useWrite(ordersApi.changeStatus);
  const [asking, setAsking] = useState(false);
  const label = t('orders.moves.cancelled');
  return (
    <>
      <Button variant="danger-outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonSheet
          title={label}
          subtitle={t(billed ? 'orders.cancelBilledWarning' : 'orders.cancelWarning')}
          submitLabel={label}
          cancelLabel={t('orders.keep')}
          onSubmit={reason => changeStatus({id, status: 'cancelled', reason})}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
