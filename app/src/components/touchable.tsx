import {Pressable, type PressableProps} from 'react-native';

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({className = '', ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
