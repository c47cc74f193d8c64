import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { brand } from '../../theme';
import { LOGO_BELL, LOGO_CLAPPER, LOGO_RADIUS, LOGO_SIZE, LOGO_WAVE } from '../../theme/logo';

export function Logo({ size }: { size: number }) {
  const tile = useId();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`} aria-hidden>
      <Defs>
        <LinearGradient id={tile} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={brand.violet} />
          <Stop offset={1} stopColor={brand.deepViolet} />
        </LinearGradient>
      </Defs>
      <Rect width={LOGO_SIZE} height={LOGO_SIZE} rx={LOGO_RADIUS} fill={`url(#${tile})`} />
      <Path d={LOGO_BELL} fill={brand.white} />
      <Path d={LOGO_WAVE.path} fill="none" stroke={brand.white} strokeWidth={LOGO_WAVE.width} strokeLinecap="round" />
      <Circle {...LOGO_CLAPPER} fill={brand.white} />
    </Svg>
  );
}
