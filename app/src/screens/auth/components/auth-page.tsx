import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconTile, LanguageChips, Screen, Text, type EmptyStateProps} from '../../../components';
import {usePreferences} from '../../../hooks/use-preferences';

/** A screen that comes before the tabs, where Profile's choice of language is out of reach. */
export function AuthPage({children}: {children: ReactNode}) {
  const {language, setLanguage} = usePreferences();
  return (
    <View role="main" className="flex-1">
      <Screen centered>
        {children}
        <View className="items-center">
          <LanguageChips value={language} onChange={setLanguage} />
        </View>
      </Screen>
    </View>
  );
}

export function AuthHeading({icon, tone, title, message}: Omit<EmptyStateProps, 'action'>) {
  return (
    <View className="items-center gap-1">
      <IconTile icon={icon} tone={tone} size={72} />
      <Text variant="title" role="heading" aria-level={1} className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-full text-center">
        {message}
      </Text>
    </View>
  );
}
