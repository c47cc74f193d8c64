import { LARGEST_THREE_ABREAST_SCALE } from '../../theme';
import { Text, type TextProps } from './Text';

/** Text in a table of three or more columns, which has little room to grow. */
export const TableText = (props: TextProps) => <Text maxFontSizeMultiplier={LARGEST_THREE_ABREAST_SCALE} {...props} />;
