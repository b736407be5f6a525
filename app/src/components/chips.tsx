import {useEffect, useRef, useState, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View, type ViewProps} from 'react-native';
import {i18n} from '../i18n';
import {useWide} from '../theme';
import {formatCount} from '../utils/numbers';
import {Icon, type IconName} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

export interface Option<Value = string> {
  value: Value;
  label: string;
  /** A second line, in pickers. */
  detail?: string;
  /** Follows the label, on chips. */
  count?: number;
}

/** A filter's options, after the "All" that clears it. */
export const withAll = <Value,>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value | undefined>[] => [
  {value: undefined, label: i18n.t('common.all')},
  ...values.map(value => ({value, label: labelOf(value)})),
];

interface ChipProps {
  label: string;
  count?: number;
  selected?: boolean;
  /** Follows the label: `chevron-down` where the chip opens a sheet. */
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  onPress(): void;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  count,
  selected = false,
  icon,
  role = 'button',
  onPress,
  onLayout,
}: ChipProps) {
  const tone = selected ? 'on-brand' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      onLayout={onLayout}
      className="min-h-11 max-w-72 justify-center rounded-full py-1">
      <View
        className={`min-h-9 flex-row items-center gap-1 rounded-full px-4 ${selected ? 'bg-brand' : 'bg-track'}`}>
        <Text variant="caption" weight="bold" tone={tone} numberOfLines={1} className="shrink">
          {count ? `${label} ${formatCount(count)}` : label}
        </Text>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges, and keeps `centre` in view. */
export function ChipBar({children, centre = 0}: {children: ReactNode; centre?: number}) {
  const scroller = useRef<ScrollView>(null);
  const x = Math.max(0, centre - useWindowDimensions().width / 2);
  useEffect(() => {
    scroller.current?.scrollTo({x});
  }, [x]);
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4">
        {children}
      </ScrollView>
    </View>
  );
}

interface FilterChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
}

/** Chips of which one is chosen. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: FilterChipsProps<Value>) {
  // A mouse cannot drag a line sideways.
  const wraps = useWide() || wrap;
  const [centres, setCentres] = useState<Record<string, number>>({});
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${wraps ? 'flex-wrap' : ''}`}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({nativeEvent: {layout}}) =>
            setCentres(known => ({...known, [String(option.value)]: layout.x + layout.width / 2}))
          }
        />
      ))}
    </View>
  );
  if (wrap) return group;
  return wraps ? (
    <View className="-my-1">{group}</View>
  ) : (
    <ChipBar centre={centres[String(value)]}>{group}</ChipBar>
  );
}
