import type {Batch} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ButtonPair, ReasonSheet, toast, useConfirm} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {batchesApi} from '../../../services/batches.api';

const moves = {
  release: {status: 'active', variant: 'primary'},
  deactivate: {status: 'inactive', variant: 'outline'},
} as const;

export function StatusButtons({batch: {id, number, status}}: {batch: Batch}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [changeStatus, {busy}] = useWrite(batchesApi.changeStatus);
  const [recalling, setRecalling] = useState(false);
  const move = status === 'active' ? 'deactivate' : 'release';
  const label = t(`batches.${move}.action`);

  async function confirmMove() {
    const agreed = await confirm({
      title: t(`batches.${move}.title`, {number}),
      message: t(`batches.${move}.message`),
      confirmLabel: label,
    });
    if (agreed) await changeStatus({id, status: moves[move].status}).catch(toast.failure);
  }

  return (
    <>
      <ButtonPair
        secondary={{
          label: t('batches.recall.action'),
          variant: 'danger-outline',
          onPress: () => setRecalling(true),
        }}
        primary={{label, variant: moves[move].variant, busy, onPress: confirmMove}}
      />
      {recalling && (
        <ReasonSheet
          title={t('batches.recall.title', {number})}
          subtitle={t('batches.recall.message')}
          icon="hand-back-right"
          submitLabel={t('batches.recall.action')}
          onSubmit={reason => changeStatus({id, status: 'recalled', reason})}
          onClose={() => setRecalling(false)}
        />
      )}
    </>
  );
}
