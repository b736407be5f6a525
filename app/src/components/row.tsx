import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme';
import {Card} from './card';
import {Icon, type IconName} from './icon';
import {StatusChip, type Status} from './status-chip';
import {Text} from './text';
import {IconTile, InitialsTile} from './tile';
import {Touchable} from './touchable';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  /** A small label above the title, such as a part number. */
  overline?: string;
  /** The row starts with an icon, the initials of a name, or anything else, such as a Photo. */
  icon?: IconName;
  initials?: string;
  leading?: ReactNode;
  tone?: Tone;
  value?: string;
  valueTone?: Tone;
  status?: Status;
  onPress?(): void;
  /** Controls go beside the pressable part (`trailing`) or under it (`children`), never inside. */
  trailing?: ReactNode;
  children?: ReactNode;
}

function Summary({
  title,
  subtitle,
  overline,
  icon,
  initials,
  leading,
  tone,
  value,
  valueTone,
  status,
  onPress,
  trailing,
}: RowProps) {
  return (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      {!!initials && <InitialsTile name={initials} tone={tone} />}
      <View className="flex-1">
        {!!overline && <Text variant="label">{overline}</Text>}
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {value || status ? (
        <View className="max-w-[45%] items-end gap-0.5">
          {!!value && (
            <Text weight="extrabold" tone={valueTone}>
              {value}
            </Text>
          )}
          {status && <StatusChip {...status} />}
        </View>
      ) : (
        onPress && !trailing && <Icon name="chevron-right" tone="muted" />
      )}
    </>
  );
}

export function Row(props: RowProps) {
  const {onPress, trailing, children} = props;
  const layout = `flex-1 flex-row items-center gap-3 rounded-lg py-3 pl-3 ${trailing ? 'pr-1' : 'pr-3'}`;
  return (
    <Card flush>
      <View className="flex-row items-center">
        {onPress ? (
          <Touchable className={layout} onPress={() => onPress()}>
            <Summary {...props} />
          </Touchable>
        ) : (
          <View className={layout}>
            <Summary {...props} />
          </View>
        )}
        {!!trailing && <View className="flex-row items-center pr-2">{trailing}</View>}
      </View>
      {Children.toArray(children).length > 0 && <View className="gap-3 px-3 pb-3">{children}</View>}
    </Card>
  );
}
