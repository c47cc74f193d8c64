import { useId } from 'react';
import { SvgXml } from 'react-native-svg';
import { logoSvg } from '../../theme/logo';

export function Logo({ size }: { size: number }) {
  return <SvgXml aria-hidden xml={logoSvg({ tile: 'rounded', id: useId() })} width={size} height={size} />;
}
