import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {useTheme} from '../theme';
import type {TabScreen} from './role-screens';
import {TabButton} from './tab-button';

export function TabBar({tabs, state, navigation, insets}: BottomTabBarProps & {tabs: TabScreen[]}) {
  const {shade} = useTheme().colors;
  return (
    <View
      role="navigation"
      className="bg-card"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        boxShadow: `0 2px 12px ${shade}`,
      }}>
      <View role="tablist" className="h-[70px] flex-row px-1">
        {tabs.map(screen => (
          <TabButton
            key={screen.name}
            screen={screen}
            selected={screen.name === state.routes[state.index]?.name}
            onPress={() => navigation.navigate(screen.name)}
          />
        ))}
      </View>
    </View>
  );
}
