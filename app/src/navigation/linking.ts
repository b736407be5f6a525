import type {LinkingOptions} from '@react-navigation/native';
import type {RoleScreens} from './role-screens';

/** The stack's first route. It holds the tabs, and every detail screen opens above it. */
export const TABS = 'Tabs';

const pathsOf = (screens: RoleScreens['details']) =>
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
});
