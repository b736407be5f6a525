import type {Incentive} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Photo, ProgressBar, Text} from '../../../components';

interface IncentiveCardProps {
  incentive: Incentive;
  /** Undefined until it has loaded. */
  balance: number | undefined;
  onRedeem(): void;
}

function PointsToGo({balance, pointsCost}: {balance: number; pointsCost: number}) {
  const {t} = useTranslation();
  const label = t('rewards.short', {count: pointsCost - balance});
  return (
    <View className="min-h-12 justify-center gap-1 px-1">
      <ProgressBar label={label} share={balance / pointsCost} />
      <Text variant="caption" weight="bold">
        {label}
      </Text>
    </View>
  );
}

export function IncentiveCard({incentive, balance, onRedeem}: IncentiveCardProps) {
  const {t} = useTranslation();
  const {title, pointsCost, stock, imageUrl} = incentive;
  return (
    <Card flush className="grow gap-2 p-2">
      <Photo source={imageUrl} aspectRatio={4 / 3} icon="gift-outline" />
      <View className="grow px-1">
        <Text variant="strong" className="grow">
          {title}
        </Text>
        <Text weight="extrabold" tone="accent">
          {t('points.amount', {count: pointsCost})}
        </Text>
        <Text variant="caption" tone={stock > 0 ? 'muted' : 'danger'}>
          {stock > 0 ? t('rewards.inStock', {count: stock}) : t('rewards.outOfStock')}
        </Text>
      </View>
      {balance !== undefined && balance < pointsCost ? (
        <PointsToGo balance={balance} pointsCost={pointsCost} />
      ) : (
        <Button
          label={t('rewards.redeem.action')}
          aria-label={t('rewards.redeem.named', {title})}
          disabled={stock === 0 || balance === undefined}
          onPress={onRedeem}
        />
      )}
    </Card>
  );
}
