import type {Decision, User} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {DecisionButtons} from '../decision';
import {toast} from '../toast';
import {accountName} from './standing';

export function AccountDecision({
  id,
  onDecide,
}: {
  id: string;
  onDecide(made: Decision): Promise<User>;
}) {
  const {t} = useTranslation();

  async function decide(made: Decision) {
    const name = accountName(await onDecide(made));
    toast.success(t(`users.approvals.decided.${made.decision}`, {name}));
  }

  return (
    <DecisionButtons
      id={id}
      rejectTitle={t('users.approvals.reject')}
      rejectSubtitle={t('users.approvals.rejectHint')}
      onDecide={decide}
    />
  );
}
