import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  font,
  LARGEST_TEXT_SCALE,
  LINE_HEIGHTS,
  themedStyles,
  type FontSize,
  type FontWeight,
  type Tone,
} from '../../theme';
import { useChineseRuns } from './useChineseRuns';

type TextTone = Tone | 'text' | 'secondary' | 'onFilled';
type Align = 'auto' | 'center' | 'right';

/** Inter's tabular figures come with a hyphen as wide as a digit, which suits a minus and pulls a word apart. */
const HYPHENATED_WORD = /[a-z]-|-[a-z]/i;

export interface TextProps extends NativeTextProps {
  size?: FontSize;
  weight?: FontWeight;
  tone?: TextTone;
  align?: Align;
  children?: ReactNode;
}

export function Text({ size = 15, weight = 400, tone = 'text', align = 'auto', style, children, ...props }: TextProps) {
  const styles = useStyles(size, weight, tone, align);
  const runs = useChineseRuns(children, weight);
  const tabular = typeof children !== 'string' || !HYPHENATED_WORD.test(children);
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      style={[styles.text, tabular && styles.tabular, style]}
    >
      {runs}
    </NativeText>
  );
}

const useStyles = themedStyles(({ colors }, size: FontSize, weight: FontWeight, tone: TextTone, align: Align) => {
  const color = colors[tone];
  return {
    tabular: { fontVariant: ['tabular-nums'] },
    text: {
      color: typeof color === 'string' ? color : color.text,
      ...font(weight),
      fontSize: size,
      lineHeight: LINE_HEIGHTS[size],
      letterSpacing: size >= 20 ? -0.4 : 0,
      ...(align !== 'auto' && { textAlign: align }),
    },
  };
});
