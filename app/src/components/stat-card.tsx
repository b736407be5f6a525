import {Children, type ReactNode} from 'react';
import {View} from 'react-native';
import {useWide, type Tone} from '../theme';
import {Card} from './card';
import {Figures, type Detail} from './details';
import type {IconName} from './icon';
import {Text} from './text';
import {IconTile} from './tile';
import {Touchable} from './touchable';

interface StatCardProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  footer?: readonly Detail[];
  onPress?(): void;
}

export function StatCard({icon, tone, label, value, footer, onPress}: StatCardProps) {
  const card = (
    <Card flush className="grow overflow-hidden">
      <View className="gap-1 px-3 pb-2 pt-3">
        <View className="flex-row items-center gap-2">
          <IconTile icon={icon} tone={tone} size={32} />
          <Text variant="label" className="flex-1">
            {label}
          </Text>
        </View>
        <Text variant="title">{value}</Text>
      </View>
      {footer && (
        <View className="grow bg-raised px-3 py-2">
          <Figures items={footer} />
        </View>
      )}
    </Card>
  );
  if (!onPress) return card;
  return (
    <Touchable className="grow rounded-lg" onPress={() => onPress()}>
      {card}
    </Touchable>
  );
}

interface GridProps {
  columns?: number;
  wideColumns?: number;
  children: ReactNode;
}

/** Equal columns of cards. */
export function Grid({columns = 2, wideColumns = columns * 2, children}: GridProps) {
  const across = useWide() ? wideColumns : columns;
  // Rounded down, or the last column could wrap.
  const share = Math.floor(9999 / across) / 100;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(
        children,
        child =>
          child && (
            <View className="p-1.5" style={{width: `${share}%`}}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}
