import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle, Text} from '../../components';
import {useRead} from '../../hooks/use-read';
import {pointsApi} from '../../services/rewards.api';
import type {ScreenProps} from '../../utils/screen-props';
import {AdjustSheet} from './components/adjust-sheet';
import {PointsCard} from './components/points-card';
import {PointsHistory} from './components/points-history';

export function UserPointsScreen({route}: ScreenProps<'UserPoints'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const account = useRead(pointsApi.account, {userId});
  const [adjusting, setAdjusting] = useState(false);

  const header = (
    <>
      <Text variant="title">{account.data?.userName}</Text>
      <PointsCard
        account={account.data}
        action={{
          label: t('points.adjust.action'),
          icon: 'plus-minus-variant',
          onPress: () => setAdjusting(true),
        }}
      />
      <SectionTitle title={t('points.history')} />
    </>
  );
  return (
    <>
      <PointsHistory
        userId={userId}
        header={header}
        account={account}
        emptyHint={t('points.noneHint')}
      />
      {adjusting && (
        <AdjustSheet
          userId={userId}
          name={account.data?.userName}
          onClose={() => setAdjusting(false)}
        />
      )}
    </>
  );
}
