import {View} from 'react-native';
import {Text} from './text';

/** A red count. Draws nothing at zero. */
export function Badge({count, className = ''}: {count: number; className?: string}) {
  if (count <= 0) return null;
  return (
    <View
      className={`h-5 min-w-5 items-center justify-center rounded-full bg-alarm px-1 ${className}`}>
      <Text variant="small" tone="on-brand" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
