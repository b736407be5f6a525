import {type ApprovalKind, approvalKinds} from '@brakeline/contract';
import {type NavigationProp, useIsFocused, useNavigation} from '@react-navigation/native';
import {type ComponentType, useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FilterChips} from '../../components';
import {useApprovalCounts} from '../../hooks/use-approval-counts';
import type {ScreenProps} from '../../utils/screen-props';
import {AccountApprovals} from './components/account-approvals';
import {CampaignApprovals} from './components/campaign-approvals';
import {ClaimApprovals} from './components/claim-approvals';
import {PaymentApprovals} from './components/payment-approvals';

const lists: Record<ApprovalKind, ComponentType> = {
  accounts: AccountApprovals,
  claims: ClaimApprovals,
  payments: PaymentApprovals,
  campaigns: CampaignApprovals,
};

export function ApprovalsScreen({route}: ScreenProps<'Approvals'>) {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'Approvals'>>();
  const {counts, waiting} = useApprovalCounts();
  const firstWaiting = waiting[0]?.kind;
  const kind =
    approvalKinds.find(known => known === route.params?.kind) ?? firstWaiting ?? 'accounts';
  const choose = (chosen: ApprovalKind) => navigation.setParams({kind: chosen});
  const List = lists[kind];

  // Only on opening: a list must not change under the thumb that has just approved its last row.
  const opened = useIsFocused() && counts !== undefined;
  const showWhatWaits = useEffectEvent(() =>
    choose(counts?.[kind] ? kind : (firstWaiting ?? kind)),
  );
  useEffect(() => {
    if (opened) showWhatWaits();
  }, [opened]);

  return (
    <View className="flex-1 bg-page">
      <View className="w-full max-w-5xl self-center px-4 pt-4">
        <FilterChips
          label={t('approvals.title')}
          options={approvalKinds.map(value => ({
            value,
            label: t(`approvals.kinds.${value}`),
            count: counts?.[value],
          }))}
          value={kind}
          onChange={choose}
        />
      </View>
      <List />
    </View>
  );
}
