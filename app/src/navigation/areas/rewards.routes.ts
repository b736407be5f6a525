import {earningRoles} from '@brakeline/contract';
import {ClaimDetailScreen} from '../../screens/rewards/claim-detail.screen';
import {IncentivesScreen} from '../../screens/rewards/incentives.screen';
import {NewClaimScreen} from '../../screens/rewards/new-claim.screen';
import {RewardRulesScreen} from '../../screens/rewards/reward-rules.screen';
import {RewardsScreen} from '../../screens/rewards/rewards.screen';
import {UserPointsScreen} from '../../screens/rewards/user-points.screen';
import type {Screens} from '../screen';

export type RewardsParams = {
  Rewards: undefined;
  Points: undefined;
  NewClaim: {scanId?: string} | undefined;
  ClaimDetail: {id: string};
  RewardRules: undefined;
  Incentives: undefined;
  UserPoints: {userId: string};
};

export const rewardsScreens: Screens<RewardsParams> = {
  Rewards: {
    component: RewardsScreen,
    title: 'rewards.title',
    path: 'rewards',
    roles: ['retailer'],
    tab: {icon: 'gift-outline'},
  },
  Points: {
    component: RewardsScreen,
    title: 'points.andClaims',
    path: 'points',
    roles: ['mechanic'],
    tab: {icon: 'star-circle-outline'},
  },
  NewClaim: {
    component: NewClaimScreen,
    title: 'claims.new',
    path: 'new-claim',
    roles: earningRoles,
  },
  ClaimDetail: {
    component: ClaimDetailScreen,
    title: 'claims.claim',
    path: 'claims/:id',
    roles: ['admin', ...earningRoles],
  },
  RewardRules: {
    component: RewardRulesScreen,
    title: 'rewards.rules.title',
    path: 'reward-rules',
    roles: ['admin'],
  },
  Incentives: {
    component: IncentivesScreen,
    title: 'rewards.incentives.title',
    path: 'incentives',
    roles: ['admin'],
  },
  UserPoints: {
    component: UserPointsScreen,
    title: 'points.title',
    path: 'users/:userId/points',
    roles: ['admin'],
  },
};
