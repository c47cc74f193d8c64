import { brand } from './colors';

const BELL =
  'M32 10a3 3 0 0 1 3 3v.9c6 1.4 9.4 6.4 9.4 12.8c0 4.6.7 7.4 2.3 10.1c.4.7.2 1.4-.5 1.7' +
  'c-5 2.2-9.4.8-14.2-1.3c-4-1.8-7.8-3-12.7-1.8c-.6.1-1-.3-.8-.9c.8-2.1 1.1-4.4 1.1-7.8' +
  'c0-6.4 3.4-11.4 9.4-12.8v-.9a3 3 0 0 1 3-3z';
const RIM = 'M14.5 42.7c6.5-4.2 11.5-2.6 17.5 0s11 4.2 17.5 0';

export interface LogoOptions {
  tile: 'rounded' | 'square' | 'none';
  /** The bell's size against the tile. */
  scale?: number;
  /** Must differ between logos on one web page. */
  id?: string;
}

/** A bell whose rim is a wave. The icons and the splash are drawn from this too. */
export const logoSvg = ({ tile, scale = 1, id = 'tile' }: LogoOptions): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
    <defs>
      <linearGradient id="${id}" x1="0" y1="0" x2="1" y2="1">
        <stop offset="0" stop-color="${brand.violet}" />
        <stop offset="1" stop-color="${brand.deepViolet}" />
      </linearGradient>
    </defs>
    <rect width="64" height="64" rx="${tile === 'rounded' ? 16 : 0}" fill="${tile === 'none' ? 'none' : `url(#${id})`}" />
    <g fill="${brand.white}" transform="translate(32 32) scale(${scale}) translate(-32 -32)">
      <path d="${BELL}" />
      <path d="${RIM}" fill="none" stroke="${brand.white}" stroke-width="3.6" stroke-linecap="round" />
      <circle cx="31" cy="50.5" r="3.4" />
    </g>
  </svg>`;
