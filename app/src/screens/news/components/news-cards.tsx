import type {PushKind} from '@brakeline/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Icon, IconTile, Photo, Text, Touchable} from '../../../components';
import {useWide, type Tone} from '../../../theme';
import {formatDay, formatTime, toDay, today} from '../../../utils/dates';
import {kinds} from '../kinds';

interface Headline {
  title: string;
  at: string;
  isNew?: boolean;
}

function Heading({label, tone, title, at, isNew}: Headline & {label: string; tone: Tone}) {
  const {t} = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text variant="label" tone={tone} className="flex-1">
          {isNew ? `${label} · ${t('news.new')}` : label}
        </Text>
        <Text variant="small">{toDay(at) === today() ? formatTime(at) : formatDay(at)}</Text>
      </View>
      <Text variant="strong">{title}</Text>
    </>
  );
}

interface MessageCardProps extends Headline {
  kind: PushKind;
  body: string;
  onPress?(): void;
  children?: ReactNode;
}

export function MessageCard({kind, title, at, isNew, body, onPress, children}: MessageCardProps) {
  const {t} = useTranslation();
  const {record, icon, tone} = kinds[kind];
  const content = (
    <View className="flex-row gap-3 p-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Heading label={t(`news.records.${record}`)} {...{tone, title, at, isNew}} />
        <View className="flex-row items-end gap-2">
          <Text variant={onPress ? 'caption' : 'body'} selectable={!onPress} className="flex-1">
            {body}
          </Text>
          {onPress && <Icon name="chevron-right" tone="muted" size={20} />}
        </View>
        {children}
      </View>
    </View>
  );
  return (
    <Card flush tone={isNew ? 'accent' : undefined}>
      {onPress ? (
        <Touchable className="rounded-lg" onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Card>
  );
}

type BannerCardProps = Headline & {imageUrl: string; endAt: string};

export function BannerCard({title, at, isNew, imageUrl, endAt}: BannerCardProps) {
  const {t} = useTranslation();
  const wide = useWide();
  const tone = 'warning';
  return (
    <Card
      flush
      tone={isNew ? 'accent' : undefined}
      className={`gap-3 p-3 ${wide ? 'flex-row' : ''}`}>
      <View className={wide ? 'w-96' : ''}>
        <Photo source={imageUrl} label={title} />
      </View>
      <View className={wide ? 'flex-1' : ''}>
        <Heading label={t('news.records.campaign')} {...{tone, title, at, isNew}} />
        <Text variant="caption">{t('news.until', {day: formatDay(endAt)})}</Text>
      </View>
    </Card>
  );
}
