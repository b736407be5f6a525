import {ManageScreen} from '../../screens/manage/manage.screen';
import {ProductDetailScreen} from '../../screens/manage/product-detail.screen';
import {ProductsScreen} from '../../screens/manage/products.screen';
import {RegionsScreen} from '../../screens/manage/regions.screen';
import type {Screens} from '../screen';

export type ManageParams = {
  Manage: undefined;
  Regions: undefined;
  Products: undefined;
  ProductDetail: {id: string};
};

const roles = ['admin'] as const;

export const manageScreens: Screens<ManageParams> = {
  Manage: {
    component: ManageScreen,
    title: 'manage.title',
    path: 'manage',
    roles,
    tab: {icon: 'tune-variant'},
  },
  Regions: {component: RegionsScreen, title: 'manage.regions.title', path: 'regions', roles},
  Products: {component: ProductsScreen, title: 'manage.products.short', path: 'products', roles},
  ProductDetail: {
    component: ProductDetailScreen,
    title: 'manage.products.one',
    path: 'products/:id',
    roles,
  },
};
