import type {Role} from '@brakeline/contract';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useDevice} from '../context/device.context';
import {useTheme, useWide} from '../theme';
import {linkingFor, TABS} from './linking';
import {screensFor, type RoleScreens, type TabScreen} from './role-screens';
import {ScreenFrame} from './screen-frame';
import {SideBar} from './side-bar';
import {TabBar} from './tab-bar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function useScreenProps() {
  const {t} = useTranslation();
  return ({name, component, title}: RoleScreens['details'][number]) => ({
    name,
    // Its params were checked where it was declared; a list of mixed screens cannot keep them.
    component: component as ComponentType,
    options: {title: t(title), headerShown: false},
  });
}

function Tabs({tabs}: {tabs: TabScreen[]}) {
  const propsOf = useScreenProps();
  const wide = useWide();
  const {browserTab} = useDevice();
  if (tabs.length === 0) return <ScreenFrame options={{title: 'Brakeline'}}>{null}</ScreenFrame>;
  return (
    <Tab.Navigator
      backBehavior={browserTab ? 'fullHistory' : 'firstRoute'}
      screenLayout={props => <ScreenFrame {...props} />}
      tabBar={props => !wide && <TabBar tabs={tabs} {...props} />}>
      {tabs.map(tab => (
        <Tab.Screen key={tab.name} {...propsOf(tab)} />
      ))}
    </Tab.Navigator>
  );
}

function useNavigationTheme() {
  const {dark, colors} = useTheme();
  return useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background: colors.page}}),
    [dark, colors],
  );
}

export function RoleNavigator({role}: {role: Role}) {
  const propsOf = useScreenProps();
  const {browserTab} = useDevice();
  const wide = useWide();
  const container = useNavigationContainerRef();
  const screens = useMemo(() => screensFor(role), [role]);
  const linking = useMemo(
    () => browserTab && linkingFor(screens, browserTab.basePath),
    [browserTab, screens],
  );

  const openTab = (screen: string, params?: object) =>
    container.navigate(TABS, {screen, params}, {pop: true});

  // The stack does not know the tabs' names, so a detail screen's way to one ends up here.
  function openNamedTab({
    payload,
  }: NavigationAction & {payload?: {name?: string; params?: object}}) {
    const tab = screens.tabs.find(({name}) => name === payload?.name);
    if (tab) openTab(tab.name, payload?.params);
    else if (payload?.name) console.error(`The ${role} has no screen named ${payload.name}.`);
  }

  return (
    <NavigationContainer
      ref={container}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{
        formatter: options => [options?.title, 'Brakeline'].filter(Boolean).join(' · '),
      }}
      onUnhandledAction={openNamedTab}>
      <StatusBar barStyle="light-content" />
      <Stack.Navigator
        layout={({state, children}) => (
          <View className="flex-1 flex-row">
            {wide && <SideBar tabs={screens.tabs} stack={state} onOpen={openTab} />}
            <View className="flex-1">{children}</View>
          </View>
        )}>
        <Stack.Screen name={TABS} options={{headerShown: false}}>
          {() => <Tabs tabs={screens.tabs} />}
        </Stack.Screen>
        <Stack.Group screenLayout={props => <ScreenFrame detail {...props} />}>
          {screens.details.map(screen => (
            <Stack.Screen key={screen.name} {...propsOf(screen)} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
