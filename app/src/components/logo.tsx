import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../theme';

const DRILL_HOLES = 'M61.4 61.4h.01M48 67h.01M34.6 61.4h.01M29 48h.01M34.6 34.6h.01';
const CALIPER = 'M48 18a30 30 0 0 1 30 30h-9a21 21 0 0 0-21-21z';

/** A drilled brake disc in its caliper, as in assets/logo.svg. */
export function Logo({size = 88}: {size?: number}) {
  const {brand, 'on-brand': disc, 'on-brand-warning': caliper} = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={28} fill={brand} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={48} cy={48} r={18.5} stroke={disc} strokeWidth={17} />
          <Circle cx={48} cy={48} r={5.5} fill={disc} />
          <Path d={DRILL_HOLES} stroke={brand} strokeWidth={4.5} />
          <Path d={CALIPER} stroke={brand} strokeWidth={12} />
          <Path d={CALIPER} fill={caliper} stroke={caliper} strokeWidth={6} />
        </G>
      </Svg>
    </View>
  );
}
