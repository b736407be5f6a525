import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Photo, Text, Touchable} from '../components';
import {useOnline} from '../hooks/use-online';
import {useOutboxCounts} from '../hooks/use-outbox';
import {useUser} from '../hooks/use-session';
import {initialsOf} from '../utils/initials';

function Connection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const {waiting, refused} = useOutboxCounts();
  const lines = [
    t(online ? 'shell.online' : 'shell.offline'),
    refused > 0 && t('shell.toFix', {count: refused}),
    waiting > 0 && t('shell.queued', {count: waiting}),
  ].filter(line => line !== false);
  const calm = online && lines.length === 1;
  return (
    <Touchable
      aria-label={`${t('outbox.title')}: ${lines.join(', ')}`}
      onPress={() => navigation.navigate('Outbox', undefined, {pop: true})}
      className="min-h-11 flex-row items-center gap-1.5 rounded-md px-2">
      <View
        className={`h-2 w-2 rounded-full ${calm ? 'bg-on-brand-success' : 'bg-on-brand-warning'}`}
      />
      <View>
        {lines.map(line => (
          <Text
            key={line}
            variant="small"
            tone={calm ? 'on-brand-success' : 'on-brand-warning'}
            maxFontSizeMultiplier={1.3}>
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

function Avatar() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, photoUrl} = useUser();
  return (
    <Touchable
      onPress={() => navigation.navigate('Profile')}
      className="h-11 w-11 items-center justify-center rounded-full">
      <View
        role="img"
        aria-label={t('shell.profile')}
        className="h-9 w-9 items-center justify-center rounded-full bg-on-brand">
        {photoUrl ? (
          <Photo source={photoUrl} size={34} round icon="account" />
        ) : (
          <Text variant="caption" weight="extrabold" tone="brand" allowFontScaling={false}>
            {initialsOf(name)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export interface HeaderProps {
  options: {title?: string; headerRight?(props: {canGoBack: boolean}): ReactNode};
  /** A detail screen has Back, and a tab has the avatar. */
  detail?: boolean;
}

export function Header({options, detail = false}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View className="bg-brand" style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
      <View className={`min-h-[60px] flex-row items-center ${detail ? 'pl-1 pr-2' : 'pl-4 pr-3'}`}>
        {detail && (
          <IconButton
            icon="chevron-left"
            tone="on-brand"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Text
          variant="header"
          tone="on-brand"
          role="heading"
          aria-level={1}
          numberOfLines={2}
          className="flex-1">
          {options.title}
        </Text>
        {options.headerRight?.({canGoBack: detail})}
        <Connection />
        {!detail && <Avatar />}
      </View>
    </View>
  );
}
