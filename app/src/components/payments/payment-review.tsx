import type {Decision, Payment} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {formatDay} from '../../utils/dates';
import {DecisionButtons} from '../decision';
import {Notice} from '../notice';
import {isPostDated} from './payment-row';
import {toast} from '../toast';

interface PaymentReviewProps {
  payment: Payment;
  onDecide(made: Decision): Promise<unknown>;
  onOpenPayment(id: string): void;
}

/** An admin's warnings about a payment and, while it is pending, the buttons to decide it. */
export function PaymentReview({payment, onDecide, onOpenPayment}: PaymentReviewProps) {
  const {t} = useTranslation();
  const {id, status, paidOn, likelyRepeatOf} = payment;

  async function decide(made: Decision) {
    await onDecide(made);
    toast.success(t(`payments.decided.${made.decision}`));
  }

  return (
    <>
      {!!likelyRepeatOf && (
        <Notice
          tone="warning"
          title={t('payments.repeat.title')}
          message={t('payments.repeat.message')}
          action={{
            label: t('payments.repeat.compare'),
            onPress: () => onOpenPayment(likelyRepeatOf),
          }}
        />
      )}
      {isPostDated(payment) && (
        <Notice
          icon="calendar-clock"
          message={t('payments.verifyFrom', {day: formatDay(paidOn)})}
        />
      )}
      {status === 'pending_verification' && (
        <DecisionButtons
          approveDisabled={isPostDated(payment)}
          id={id}
          rejectTitle={t('payments.reject')}
          rejectSubtitle={t('ledger.retailerSeesReason')}
          onDecide={decide}
        />
      )}
    </>
  );
}
