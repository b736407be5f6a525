import type {DuesFilters} from '@brakeline/contract';
import {CollectionNotesScreen} from '../../screens/collections/collection-notes.screen';
import {CollectionsScreen} from '../../screens/collections/collections.screen';
import {DuesScreen} from '../../screens/collections/dues.screen';
import type {Screens} from '../screen';

export type CollectionsParams = {
  Collections: undefined;
  CollectionNotes: {retailerId: string};
  Dues: Pick<DuesFilters, 'lateBy' | 'regionId'> | undefined;
};

export const collectionsScreens: Screens<CollectionsParams> = {
  Collections: {
    component: CollectionsScreen,
    title: 'collections.title',
    path: 'collections',
    roles: ['salesman'],
    tab: {icon: 'cash-clock'},
  },
  CollectionNotes: {
    component: CollectionNotesScreen,
    title: 'retailers.notes',
    path: 'retailers/:retailerId/notes',
    roles: ['salesman', 'admin'],
  },
  Dues: {
    component: DuesScreen,
    title: 'collections.dues',
    path: 'dues',
    parse: {lateBy: Number},
    roles: ['admin'],
  },
};
