import {ledgerRoutes} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet, Notice} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {ledgerApi} from '../../../services/ledger.api';
import {reasonField} from '../fields';

interface ReversalSheetProps {
  refId: string;
  /** Names the entry and its amount. */
  subtitle: string;
  onClose(): void;
}

export function ReversalSheet({refId, subtitle, onClose}: ReversalSheetProps) {
  const {t} = useTranslation();
  const [reverse] = useWrite(ledgerApi.reverse);
  return (
    <FormSheet
      icon="undo-variant"
      tone="danger"
      title={t('ledger.reversal.title')}
      subtitle={subtitle}
      schema={ledgerRoutes.reverse.input}
      fixed={{refId}}
      fields={[
        <Notice key="effect" tone="warning" message={t('ledger.reversal.effect')} />,
        reasonField(),
      ]}
      submitLabel={t('ledger.reversal.submit')}
      successMessage={t('ledger.reversal.done')}
      onSubmit={reversal => reverse(reversal)}
      onClose={onClose}
    />
  );
}
