import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { brand, themedStyles } from '../../theme';

const SWELLS = [
  'M0 34C50 6 110 4 180 30S330 52 400 12V100H0Z',
  'M0 48C70 72 130 66 200 46S340 22 400 48V100H0Z',
  'M0 74C60 52 130 54 210 70S350 80 400 62V100H0Z',
];

/** The tide, along the bottom of its parent. */
export function Waves({ height }: { height: number }) {
  return (
    <View aria-hidden style={useStyles(height).waves}>
      <Svg width="100%" height="100%" viewBox="0 0 400 100" preserveAspectRatio="none">
        {SWELLS.map((swell) => (
          <Path key={swell} d={swell} fill={brand.violet} opacity={0.13} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((_, height: number) => ({
  waves: { position: 'absolute', left: 0, right: 0, bottom: 0, height, pointerEvents: 'none' },
}));
