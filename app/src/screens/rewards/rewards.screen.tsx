import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChips} from '../../components';
import {useRead} from '../../hooks/use-read';
import {useUser} from '../../hooks/use-session';
import {pointsApi} from '../../services/rewards.api';
import {PointsCard} from './components/points-card';
import {ClaimList} from './components/claim-list';
import {IncentiveGrid} from './components/incentive-grid';
import {PointsHistory} from './components/points-history';

/** The retailer's Rewards tab and the mechanic's Points tab. */
export function RewardsScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const account = useRead(pointsApi.account, {});
  const [section, setSection] = useState<'rewards' | 'claims' | 'history'>(
    role === 'mechanic' ? 'claims' : 'rewards',
  );

  const header = (
    <>
      <PointsCard
        account={account.data}
        action={{
          label: t('claims.new'),
          icon: 'plus',
          onPress: () => navigation.navigate('NewClaim'),
        }}
      />
      <FilterChips
        label={t('rewards.sections')}
        options={
          [
            {value: 'rewards', label: t('rewards.title')},
            {value: 'claims', label: t('claims.title')},
            {value: 'history', label: t('points.history')},
          ] as const
        }
        value={section}
        onChange={setSection}
      />
    </>
  );
  const frame = {header, account};

  switch (section) {
    case 'rewards':
      return (
        <IncentiveGrid
          {...frame}
          balance={account.data?.balance}
          onRedeemed={() => setSection('claims')}
        />
      );
    case 'claims':
      return <ClaimList {...frame} onSeeRewards={() => setSection('rewards')} />;
    case 'history':
      return (
        <PointsHistory
          {...frame}
          emptyHint={t(role === 'mechanic' ? 'points.earnBy.scanning' : 'points.earnBy.ordering')}
        />
      );
  }
}
