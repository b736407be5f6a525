import type {PointsAccount} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Notice, StatusChip, Text, type Action} from '../../../components';
import {formatCount} from '../../../utils/numbers';

interface PointsCardProps {
  account: PointsAccount | undefined;
  action: Action;
}

export function PointsCard({account, action}: PointsCardProps) {
  const {t} = useTranslation();
  const belowZero = !!account && account.balance < 0;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <View role="group" aria-label={t('points.balance')} className="grow">
          <Text variant="label">{t('points.balance')}</Text>
          <Text variant="display" tone={belowZero ? 'danger' : 'ink'}>
            {account ? formatCount(account.balance) : '–'}
          </Text>
          {account && (
            <StatusChip
              label={t('points.pending', {count: account.pending})}
              tone={account.pending > 0 ? 'warning' : 'muted'}
            />
          )}
        </View>
        <Button variant="tint" {...action} />
      </View>
      {belowZero && <Notice tone="warning" message={t('points.belowZero')} />}
    </Card>
  );
}
