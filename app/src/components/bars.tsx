import {View} from 'react-native';
import {useTheme, type Tone} from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; more fills the bar. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({label, share, tone = 'accent'}: ProgressBarProps) {
  const {colors} = useTheme();
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2.5 overflow-hidden rounded-full bg-track">
      <View
        className="h-full rounded-full"
        style={{width: `${percent}%`, backgroundColor: colors[tone]}}
      />
    </View>
  );
}

/** Parts of a whole, such as dues by age. Put Figures in the same tones under it. */
export function SegmentedBar({segments}: {segments: readonly {value: number; tone: Tone}[]}) {
  const {colors} = useTheme();
  const shown = segments.filter(({value}) => value > 0);
  const whole = shown.reduce((sum, {value}) => sum + value, 0);
  return (
    <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-track">
      {shown.map(({value, tone}, place) => (
        <View
          key={place}
          className="min-w-1"
          style={{flexGrow: (100 * value) / whole, backgroundColor: colors[tone]}}
        />
      ))}
    </View>
  );
}
