import {userRoutes} from '@brakeline/contract';
import {paged, wholeList} from './api';

export const usersApi = {
  list: paged(userRoutes.list),
  all: wholeList(userRoutes.list),
};
