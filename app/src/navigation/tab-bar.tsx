import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {useTheme, useWide} from '../theme';
import {useRoleScreens} from './role-screens';
import {TabButton} from './tab-button';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {shade} = useTheme().colors;
  const {tabs} = useRoleScreens();
  if (useWide()) return null;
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
