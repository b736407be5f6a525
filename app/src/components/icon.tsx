import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme, type ColorName} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(({name, size = 22, tone = 'ink'}: IconProps) => {
  const {colors} = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[tone]} />;
});
