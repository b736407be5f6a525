import {DeletionRequestsScreen} from '../../screens/users/deletion-requests.screen';
import {MoveRetailersScreen} from '../../screens/users/move-retailers.screen';
import {UserDetailScreen} from '../../screens/users/user-detail.screen';
import {UsersScreen} from '../../screens/users/users.screen';
import type {Screens} from '../screen';

export type UsersParams = {
  Users: undefined;
  UserDetail: {id: string};
  MoveRetailers: {from?: string} | undefined;
  DeletionRequests: undefined;
};

const roles = ['admin'] as const;

export const usersScreens: Screens<UsersParams> = {
  Users: {component: UsersScreen, title: 'users.title', path: 'users', roles},
  UserDetail: {component: UserDetailScreen, title: 'users.one', path: 'users/:id', roles},
  MoveRetailers: {
    component: MoveRetailersScreen,
    title: 'users.move.title',
    path: 'move-retailers',
    roles,
  },
  DeletionRequests: {
    component: DeletionRequestsScreen,
    title: 'users.deletions.title',
    path: 'deletion-requests',
    roles,
  },
};
