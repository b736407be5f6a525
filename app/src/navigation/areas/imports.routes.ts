import {SpreadsheetsScreen} from '../../screens/imports/spreadsheets.screen';
import type {Screens} from '../screen';

export type ImportsParams = {Spreadsheets: undefined};

export const importsScreens: Screens<ImportsParams> = {
  Spreadsheets: {
    component: SpreadsheetsScreen,
    title: 'imports.title',
    path: 'spreadsheets',
    roles: ['admin'],
  },
};
