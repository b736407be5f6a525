import {View, type ViewProps} from 'react-native';
import {useTheme, type Tone} from '../theme';

interface CardProps extends ViewProps {
  /** Outlines the card in an accent. */
  tone?: Tone;
  /** Without padding or gaps, for content that reaches the edges. */
  flush?: boolean;
}

export function Card({tone, flush, className = '', style, ...props}: CardProps) {
  const {colors} = useTheme();
  return (
    <View
      className={`rounded-lg bg-card ${tone ? 'border-2' : 'border'} ${flush ? '' : 'gap-3 p-4'} ${className}`}
      style={[{borderColor: colors[tone ?? 'line']}, style]}
      {...props}
    />
  );
}
