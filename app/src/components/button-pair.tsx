import {View} from 'react-native';
import {Button, type ButtonProps} from './button';

/** An outlined button beside a wider main one. Long labels put them on a line each. */
export function ButtonPair({secondary, primary}: {secondary: ButtonProps; primary: ButtonProps}) {
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button variant="outline" className="max-w-full grow" {...secondary} />
      <Button className="max-w-full grow-[3]" {...primary} />
    </View>
  );
}
