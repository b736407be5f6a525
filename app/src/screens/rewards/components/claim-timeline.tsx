import type {Claim, ClaimStatus} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Notice, Timeline, type TimelineStep} from '../../../components';
import {formatInstant} from '../../../utils/dates';

export function ClaimTimeline({claim}: {claim: Claim}) {
  const {t} = useTranslation();
  const {kind, status, createdAt, decidedAt, fulfilledAt, decisionReason: note} = claim;

  const step = (name: ClaimStatus, at: string | null): TimelineStep => ({
    label: t(`claims.statuses.${name}`),
    state: at ? 'done' : 'waiting',
    time: at ? formatInstant(at) : undefined,
  });
  const outcome: TimelineStep[] =
    status === 'rejected'
      ? [{...step('rejected', decidedAt), state: 'stopped', note}]
      : [{...step('approved', decidedAt), note}, step('fulfilled', fulfilledAt)];

  return (
    <>
      <Timeline steps={[step('submitted', createdAt), ...outcome]} />
      {kind === 'redemption' && status === 'submitted' && (
        <Notice message={t('claims.pointsHeld')} />
      )}
      {kind === 'redemption' && status === 'rejected' && (
        <Notice message={t('claims.pointsBack')} />
      )}
    </>
  );
}
