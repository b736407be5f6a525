import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {Badge, Icon, Text, Touchable} from '../components';
import type {TabScreen} from './role-screens';

interface TabButtonProps {
  screen: TabScreen;
  selected: boolean;
  /** Lays it out as a line of the side bar. */
  beside?: boolean;
  onPress(): void;
}

const useNoBadge = () => 0;

export function TabButton({screen, selected, beside, onPress}: TabButtonProps) {
  const {t} = useTranslation();
  const {icon, useBadge = useNoBadge} = screen.tab;
  const count = useBadge();
  const label = t(`shell.tabs.${screen.name}`);
  const tone = selected ? 'accent' : 'muted';
  const tint = selected ? 'bg-accent-tint' : 'bg-card';
  return (
    <Touchable
      // VoiceOver announces nothing for React Native's tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={selected}
      aria-label={count > 0 ? `${label}, ${count > 99 ? '99+' : count}` : label}
      onPress={onPress}
      className={
        beside
          ? `min-h-12 flex-row items-center gap-3 rounded-md px-3 ${tint}`
          : 'min-w-11 shrink grow items-center justify-center rounded-md'
      }>
      {beside ? (
        <>
          <Icon name={icon} tone={tone} />
          <Text variant="strong" tone={tone} className="flex-1">
            {label}
          </Text>
          <Badge count={count} />
        </>
      ) : (
        <>
          <View className={`h-8 w-12 items-center justify-center rounded-full ${tint}`}>
            <Icon name={icon} tone={tone} />
          </View>
          <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {label}
          </Text>
          <Badge count={count} className="absolute left-1/2 top-1.5 ml-1" />
        </>
      )}
    </Touchable>
  );
}
