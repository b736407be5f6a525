import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Logo, Text} from '../components';
import {useUser} from '../hooks/use-session';
import {useWide} from '../theme';
import {TABS} from './linking';
import {useRoleScreens} from './role-screens';
import {TabButton} from './tab-button';

function SideBar({stack}: {stack: NavigationState}) {
  const navigation = useNavigation();
  const {tabs} = useRoleScreens();
  const {t} = useTranslation();
  const {role} = useUser();
  const {top, left} = useSafeAreaInsets();
  const [tabsRoute] = stack.routes;
  const current = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? tabs[0]?.name;
  return (
    <View
      role="navigation"
      className="border-r border-line bg-card"
      style={{paddingTop: top, paddingLeft: left}}>
      <ScrollView contentContainerClassName="w-60 gap-3 px-3 pb-3">
        <View className="min-h-[60px] flex-row items-center gap-3 px-1 pt-2">
          <Logo size={40} />
          <View>
            <Text variant="heading">Brakeline</Text>
            <Text variant="label">{t(`common.roles.${role}`)}</Text>
          </View>
        </View>
        <View role="tablist" className="gap-1">
          {tabs.map(screen => (
            <TabButton
              key={screen.name}
              beside
              screen={screen}
              selected={screen.name === current}
              onPress={() => navigation.navigate(TABS, {screen: screen.name}, {pop: true})}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** A wide window's tabs stand outside the stack, so that they stay beside detail screens. */
export function WithSideBar({state, children}: {state: NavigationState; children: ReactNode}) {
  const wide = useWide();
  return (
    <View className="flex-1 flex-row">
      {wide && <SideBar stack={state} />}
      <View className="flex-1">{children}</View>
    </View>
  );
}
