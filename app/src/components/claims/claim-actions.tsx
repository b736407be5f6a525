import type {ById, Claim, Decision} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../button';
import {useConfirm} from '../confirm';
import {DecisionButtons} from '../decision';
import {toast} from '../toast';

export const needsAdmin = ({status}: Claim) => status === 'submitted' || status === 'approved';

interface ClaimActionsProps {
  claim: Claim;
  onDecide(made: Decision): Promise<unknown>;
  onFulfil(claim: ById): Promise<unknown>;
}

/** The next step for a claim that `needsAdmin`. */
export function ClaimActions({claim: {id, status, user}, onDecide, onFulfil}: ClaimActionsProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  // An id, since a list may recycle this for another claim meanwhile.
  const [fulfilling, setFulfilling] = useState<string>();

  async function decide(made: Decision) {
    await onDecide(made);
    toast.success(t(`claims.review.done.${made.decision}`));
  }

  async function fulfil() {
    setFulfilling(id);
    await onFulfil({id}).then(
      () => toast.success(t('claims.review.done.fulfil')),
      error => toast.failure(error, fulfil),
    );
    setFulfilling(undefined);
  }

  async function askToFulfil() {
    const confirmed = await confirm({
      title: t('claims.review.fulfilTitle'),
      message: t('claims.review.fulfilHint', {name: user.name}),
      confirmLabel: t('claims.review.fulfil'),
      icon: 'check-all',
    });
    if (confirmed) await fulfil();
  }

  return status === 'submitted' ? (
    <DecisionButtons
      id={id}
      rejectTitle={t('claims.review.reject')}
      rejectSubtitle={t('claims.review.rejectHint', {name: user.name})}
      onDecide={decide}
    />
  ) : (
    <Button
      icon="check-all"
      label={t('claims.review.fulfil')}
      busy={fulfilling === id}
      onPress={askToFulfil}
    />
  );
}
