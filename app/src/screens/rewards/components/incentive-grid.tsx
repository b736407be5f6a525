import type {Incentive} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components';
import {usePaged} from '../../../hooks/use-paged';
import {incentivesApi} from '../../../services/rewards.api';
import {together} from '../../../utils/paged';
import {IncentiveCard} from './incentive-card';
import {RedeemSheet} from './redeem-sheet';
import type {UnderBalance} from './under-balance';

interface IncentiveGridProps extends UnderBalance {
  balance: number | undefined;
  onRedeemed(): void;
}

export function IncentiveGrid({header, account, balance, onRedeemed}: IncentiveGridProps) {
  const {t} = useTranslation();
  const incentives = usePaged(incentivesApi.list, {});
  const [chosen, setChosen] = useState<Incentive>();
  return (
    <>
      <PagedList
        list={{...incentives, ...together(incentives, account)}}
        header={header}
        columns={2}
        wideColumns={4}
        keyOf={incentive => incentive.id}
        empty={{icon: 'gift-outline', title: t('rewards.none'), message: t('rewards.noneHint')}}
        renderItem={incentive => (
          <IncentiveCard
            incentive={incentive}
            balance={balance}
            onRedeem={() => setChosen(incentive)}
          />
        )}
      />
      {chosen && balance !== undefined && (
        <RedeemSheet
          // The list's copy, so that a cost that has changed shows in the open sheet.
          incentive={incentives.items?.find(({id}) => id === chosen.id) ?? chosen}
          balance={balance}
          onRedeemed={onRedeemed}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
