import {View} from 'react-native';
import {Button, type Action} from './button';
import {Text} from './text';

export function SectionTitle({title, action}: {title: string; action?: Action}) {
  return (
    <View className="mt-1 flex-row items-center gap-3">
      <View className="h-4 w-1 rounded-full bg-accent" />
      <Text variant="heading" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      {action && <Button variant="plain" className="-my-2 -mr-3" {...action} />}
    </View>
  );
}
