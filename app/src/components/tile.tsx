import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme, type Tone} from '../theme';
import {initialsOf} from '../utils/initials';
import {Icon, type IconName} from './icon';
import {Text} from './text';

interface TileProps {
  tone?: Tone;
  size?: number;
}

function Tile({tone, size, children}: Required<TileProps> & {children: ReactNode}) {
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-md"
      style={{width: size, height: size, backgroundColor: colors[`${tone}-tint`]}}>
      {children}
    </View>
  );
}

export function IconTile({icon, tone = 'accent', size = 44}: TileProps & {icon: IconName}) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
    </Tile>
  );
}

export function InitialsTile({name, tone = 'accent', size = 44}: TileProps & {name: string}) {
  return (
    <Tile tone={tone} size={size}>
      <Text variant={size >= 72 ? 'display' : 'strong'} tone={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </Tile>
  );
}
