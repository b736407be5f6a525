import {useState} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme';
import {Text} from './text';

const HEIGHT = 150;
const CAPTION_ROOM = 20;
const LABEL_WIDTH = 64;
const NARROWEST_LABELLED = 42;

interface BarChartProps {
  label: string;
  /** `caption` is the value as it is written above its bar. */
  bars: readonly {label: string; value: number; caption: string}[];
}

function barPath(middle: number, width: number, height: number) {
  const radius = Math.min(8, width / 2, height);
  const corner = `a${radius} ${radius} 0 0 1 ${radius}`;
  return `M${middle - width / 2} ${HEIGHT}v${radius - height}${corner} ${-radius}h${width - 2 * radius}${corner} ${radius}V${HEIGHT}z`;
}

/** Where bars are too many to name, some are labelled and the tallest has its caption. */
export function BarChart({label, bars}: BarChartProps) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const slot = width / bars.length;
  const labelEvery = slot >= NARROWEST_LABELLED ? 1 : Math.ceil(LABEL_WIDTH / slot);
  const most = Math.max(1, ...bars.map(bar => bar.value));
  const tallest = bars.findIndex(bar => bar.value === most);
  const placed = (width ? bars : []).map((bar, index) => ({
    ...bar,
    middle: slot * (index + 0.5),
    height: Math.max(2, ((HEIGHT - CAPTION_ROOM) * bar.value) / most),
  }));
  const spoken = bars.map(bar => `${bar.label} ${bar.caption}`).join(', ');

  // Words are ordinary Text: on a phone, SVG text does not join Devanagari letters.
  const write = (text: string, middle: number, top: number) => (
    <Text
      key={middle}
      variant="small"
      allowFontScaling={false}
      numberOfLines={1}
      className="absolute text-center"
      style={{top, left: middle - LABEL_WIDTH / 2, width: LABEL_WIDTH}}>
      {text}
    </Text>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${spoken}`}
      className="pb-6"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        {placed.map(({middle, height}, index) => (
          <Path
            key={middle}
            d={barPath(middle, Math.min(slot * 0.6, 48), height)}
            fill={colors.accent}
            opacity={index === bars.length - 1 ? 1 : 0.45}
          />
        ))}
      </Svg>
      {placed.map(
        (bar, index) =>
          (labelEvery === 1 || index === tallest) &&
          write(bar.caption, bar.middle, HEIGHT - bar.height - CAPTION_ROOM),
      )}
      {placed.map(
        (bar, index) =>
          index % labelEvery === Math.floor(labelEvery / 2) &&
          write(bar.label, bar.middle, HEIGHT + 4),
      )}
    </View>
  );
}
