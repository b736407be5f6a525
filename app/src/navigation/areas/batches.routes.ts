import {BatchDetailScreen} from '../../screens/batches/batch-detail.screen';
import {BatchesScreen} from '../../screens/batches/batches.screen';
import {CounterfeitWatchScreen} from '../../screens/batches/counterfeit-watch.screen';
import type {Screens} from '../screen';

export type BatchesParams = {
  Batches: undefined;
  BatchDetail: {id: string};
  CounterfeitWatch: undefined;
};

export const batchesScreens: Screens<BatchesParams> = {
  Batches: {component: BatchesScreen, title: 'batches.title', path: 'batches', roles: ['admin']},
  BatchDetail: {
    component: BatchDetailScreen,
    title: 'batches.batch',
    path: 'batches/:id',
    roles: ['admin'],
  },
  CounterfeitWatch: {
    component: CounterfeitWatchScreen,
    title: 'batches.watch.title',
    path: 'counterfeits',
    roles: ['admin'],
  },
};
