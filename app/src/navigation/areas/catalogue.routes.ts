import {useCartLineCount} from '../../hooks/use-cart';
import {BookOrderScreen} from '../../screens/catalogue/book-order.screen';
import {CartScreen, RetailerCartScreen} from '../../screens/catalogue/cart.screen';
import {CatalogueScreen, RetailerCatalogueScreen} from '../../screens/catalogue/catalogue.screen';
import type {Screens} from '../screen';

export type CatalogueParams = {
  Catalogue: undefined;
  Cart: undefined;
  BookOrder: undefined;
  RetailerCatalogue: {retailerId: string};
  RetailerCart: {retailerId: string};
};

export const catalogueScreens: Screens<CatalogueParams> = {
  Catalogue: {
    component: CatalogueScreen,
    title: 'catalogue.title',
    path: 'catalogue',
    roles: ['retailer'],
    tab: {icon: 'view-grid-outline'},
  },
  Cart: {
    component: CartScreen,
    title: 'catalogue.cart.title',
    path: 'cart',
    roles: ['retailer'],
    tab: {icon: 'cart-outline', useBadge: useCartLineCount},
  },
  BookOrder: {
    component: BookOrderScreen,
    title: 'catalogue.book.title',
    path: 'book',
    roles: ['salesman'],
    tab: {icon: 'cart-plus'},
  },
  RetailerCatalogue: {
    component: RetailerCatalogueScreen,
    title: 'catalogue.book.title',
    path: 'book/:retailerId',
    roles: ['salesman'],
  },
  RetailerCart: {
    component: RetailerCartScreen,
    title: 'catalogue.cart.title',
    path: 'book/:retailerId/cart',
    roles: ['salesman'],
  },
};
