import type {Claim, ClaimStatus} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../theme';
import {formatDay} from '../../utils/dates';
import {Photo} from '../photo';
import {Row, type RowProps} from '../row';
import {IconTile} from '../tile';

const tones: Record<ClaimStatus, Tone> = {
  submitted: 'warning',
  approved: 'info',
  rejected: 'danger',
  fulfilled: 'success',
};

interface ClaimRowProps extends Pick<RowProps, 'onPress' | 'children'> {
  claim: Claim;
  /** Names who made the claim. */
  withOwner?: boolean;
}

export function ClaimRow({claim, withOwner, ...row}: ClaimRowProps) {
  const {t} = useTranslation();
  const {kind, status, pointsCost, user} = claim;
  const about = pointsCost
    ? t('points.amount', {count: pointsCost})
    : claim.scan?.product?.partNumber;
  const facts = [about, formatDay(claim.createdAt)].filter(Boolean).join(' · ');
  return (
    <Row
      {...row}
      leading={
        kind === 'redemption' ? (
          <Photo source={claim.incentiveImageUrl} size={44} icon="gift-outline" />
        ) : (
          <IconTile icon="alert-decagram-outline" tone="violet" />
        )
      }
      title={claim.incentiveTitle ?? t(`claims.kinds.${kind}`)}
      subtitle={withOwner ? `${facts}\n${user.name}` : facts}
      status={{label: t(`claims.statuses.${status}`), tone: tones[status]}}
    />
  );
}
