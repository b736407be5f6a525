import {claimRoutes, type Incentive} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Details, FormSheet, Photo, Row, Text} from '../../../components';
import {useWrite} from '../../../hooks/use-write';
import {claimsApi} from '../../../services/rewards.api';
import {formatCount} from '../../../utils/numbers';

interface RedeemSheetProps {
  incentive: Incentive;
  balance: number;
  onRedeemed(): void;
  onClose(): void;
}

export function RedeemSheet({incentive, balance, onRedeemed, onClose}: RedeemSheetProps) {
  const {t} = useTranslation();
  const [redeem] = useWrite(claimsApi.redeem);
  const {id: incentiveId, title, pointsCost, imageUrl} = incentive;
  const summary = (
    <>
      <Row
        leading={<Photo source={imageUrl} size={56} icon="gift-outline" />}
        title={title}
        subtitle={t('points.amount', {count: pointsCost})}
      />
      <Details
        items={[
          {label: t('rewards.redeem.now'), value: formatCount(balance)},
          {label: t('rewards.redeem.after'), value: formatCount(balance - pointsCost)},
        ]}
      />
      <Text variant="caption">{t('rewards.redeem.terms')}</Text>
    </>
  );
  return (
    <FormSheet
      title={t('rewards.redeem.question')}
      schema={claimRoutes.redeem.input}
      fixed={{incentiveId, pointsCost}}
      fields={[summary]}
      submitLabel={t('rewards.redeem.action')}
      successMessage={t('claims.form.sent')}
      onSubmit={redemption => redeem(redemption).then(onRedeemed)}
      onClose={onClose}
    />
  );
}
