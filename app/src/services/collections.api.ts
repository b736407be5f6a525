import {collectionRoutes, followUpRoutes} from '@brakeline/contract';
import {paged} from './api';

export const collectionsApi = {
  list: paged(collectionRoutes.list),
  dues: paged(collectionRoutes.dues),
  notes: paged(followUpRoutes.list),
};
