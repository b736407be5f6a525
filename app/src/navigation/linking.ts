import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import type {RoleScreens} from './role-screens';
import type {Screen} from './screen';

/** The stack's first route. It holds the tabs, and every detail screen opens above it. */
export const TABS = 'Tabs';

const pathsOf = (screens: (Screen & {name: string})[]) =>
  Object.fromEntries(screens.map(({name, path, parse}) => [name, {path, parse}]));

export const linkingFor = (
  {tabs, details}: RoleScreens,
  basePath: string,
): LinkingOptions<ReactNavigation.RootParamList> => ({
  prefixes: [],
  config: {
    path: basePath,
    initialRouteName: TABS,
    screens: {[TABS]: {screens: pathsOf(tabs)}, ...pathsOf(details)},
  },
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const opened = state?.routes[1];
    const under = details.find(({name}) => name === opened?.name)?.under;
    if (!opened || !under) return state;
    return {...state, routes: [{name: TABS, state: {routes: [{name: under}]}}, opened]};
  },
});
