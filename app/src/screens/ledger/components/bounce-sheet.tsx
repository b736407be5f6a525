import {paymentRoutes} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet, Notice} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {paymentsApi} from '../../../services/payments.api';
import {reasonField} from '../fields';

export function BounceSheet({
  id,
  subtitle,
  onClose,
}: {
  id: string;
  subtitle: string;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const [bounce] = useWrite(paymentsApi.bounce);
  return (
    <FormSheet
      icon="bank-remove"
      tone="danger"
      title={t('payments.bounce.title')}
      subtitle={subtitle}
      schema={paymentRoutes.bounce.input}
      fixed={{id}}
      fields={[
        <Notice key="effect" tone="warning" message={t('payments.bounce.effect')} />,
        reasonField(),
        {name: 'charge', kind: 'amount', label: t('payments.bounce.charge'), optional: true},
      ]}
      submitLabel={t('payments.bounce.title')}
      successMessage={t('payments.bounce.done')}
      onSubmit={input => bounce(input)}
      onClose={onClose}
    />
  );
}
