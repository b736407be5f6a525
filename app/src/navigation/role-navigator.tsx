import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ComponentProps, type ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useDevice} from '../context/device.context';
import {useTheme} from '../theme';
import {linkingFor, TABS} from './linking';
import {PushListener} from './push-listener';
import {useRoleScreens} from './role-screens';
import type {Screen} from './screen';
import {ScreenFrame} from './screen-frame';
import {WithSideBar} from './side-bar';
import {TabBar} from './tab-bar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function useScreenProps() {
  const {t} = useTranslation();
  return ({name, component, title}: Screen & {name: string}) => ({
    name,
    // Its params were checked where it was declared; a list of mixed screens cannot keep them.
    component: component as ComponentType,
    options: {title: t(title), headerShown: false},
  });
}

type FrameProps = ComponentProps<typeof ScreenFrame>;

// React Navigation calls these as plain functions, so hooks can start only one level down.
const tabFrame = (props: FrameProps) => <ScreenFrame {...props} />;
const detailFrame = (props: FrameProps) => <ScreenFrame detail {...props} />;
const tabBar = (props: ComponentProps<typeof TabBar>) => <TabBar {...props} />;
const besideSideBar = (props: ComponentProps<typeof WithSideBar>) => <WithSideBar {...props} />;

function Tabs() {
  const {tabs} = useRoleScreens();
  const propsOf = useScreenProps();
  const {browserTab} = useDevice();
  return (
    <Tab.Navigator
      backBehavior={browserTab ? 'fullHistory' : 'firstRoute'}
      screenLayout={tabFrame}
      tabBar={tabBar}>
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

export function RoleNavigator() {
  const propsOf = useScreenProps();
  const {browserTab} = useDevice();
  const container = useNavigationContainerRef();
  const screens = useRoleScreens();
  const linking = useMemo(
    () => browserTab && linkingFor(screens, browserTab.basePath),
    [browserTab, screens],
  );

  // The stack does not know the tabs' names, so a detail screen's way to one ends up here.
  function openNamedTab({
    payload,
  }: NavigationAction & {payload?: {name?: string; params?: object}}) {
    if (!payload?.name) return;
    const {name: screen, params} = payload;
    if (screens.tabs.some(({name}) => name === screen)) {
      container.navigate(TABS, {screen, params}, {pop: true});
    } else {
      console.error(`This role has no screen named ${screen}.`);
    }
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
      <Stack.Navigator layout={besideSideBar}>
        <Stack.Screen name={TABS} component={Tabs} options={{headerShown: false}} />
        <Stack.Group screenLayout={detailFrame}>
          {screens.details.map(screen => (
            <Stack.Screen key={screen.name} {...propsOf(screen)} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <PushListener />
    </NavigationContainer>
  );
}
