import {reason, type Decision} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {ButtonPair} from './button-pair';
import {FormSheet} from './form/form';
import type {SheetHeading} from './sheet';
import {toast} from './toast';

const withReason = z.object({reason});

interface ReasonSheetProps extends SheetHeading {
  submitLabel: string;
  cancelLabel?: string;
  successMessage?: string;
  onSubmit(reason: string): Promise<unknown>;
}

/** Asks why something is being rejected, cancelled or reversed. */
export function ReasonSheet({onSubmit, ...sheet}: ReasonSheetProps) {
  const {t} = useTranslation();
  return (
    <FormSheet
      icon="close-circle-outline"
      tone="danger"
      {...sheet}
      schema={withReason}
      fields={[{name: 'reason', kind: 'multiline', label: t('common.reason')}]}
      onSubmit={input => onSubmit(input.reason)}
    />
  );
}

interface DecisionButtonsProps {
  id: string;
  /** Heads the reason sheet: "Reject payment", over "The retailer will see your reason". */
  rejectTitle: string;
  rejectSubtitle?: string;
  approveDisabled?: boolean;
  /** Rejects with a Failure, which is shown here. */
  onDecide(made: Decision): Promise<unknown>;
}

function Decider({
  id,
  rejectTitle,
  rejectSubtitle,
  approveDisabled,
  onDecide,
}: DecisionButtonsProps) {
  const {t} = useTranslation();
  const [rejecting, setRejecting] = useState(false);
  const [approving, setApproving] = useState(false);

  async function approve() {
    setApproving(true);
    await onDecide({id, decision: 'approve'}).catch(error => toast.failure(error, approve));
    setApproving(false);
  }

  return (
    <>
      <ButtonPair
        secondary={{
          label: t('common.reject'),
          disabled: approving,
          onPress: () => setRejecting(true),
        }}
        primary={{
          label: t('common.approve'),
          busy: approving,
          disabled: approveDisabled,
          onPress: approve,
        }}
      />
      {rejecting && (
        <ReasonSheet
          title={rejectTitle}
          subtitle={rejectSubtitle}
          submitLabel={t('common.reject')}
          onSubmit={why => onDecide({id, decision: 'reject', reason: why})}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}

/** Keyed, so that a recycled row never carries an open reason sheet over to another record. */
export const DecisionButtons = (props: DecisionButtonsProps) => (
  <Decider key={props.id} {...props} />
);
