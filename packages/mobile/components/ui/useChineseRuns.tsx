import { Children, type ReactNode } from 'react';
import { Text } from 'react-native';
import type { FontWeight } from '../../theme';
import { useChineseFace } from '../../theme/chinese-face';

/** Ideographs with their punctuation. The group makes `split` keep them, at the odd places. */
const CHINESE_RUN = /([\u3000-\u303f\u3400-\u9fff\uff00-\uffef\u{20000}-\u{2fa1f}]+)/u;

/** Sets the Chinese in a text in its own face, as a phone takes one font and no list. Figures beside it stay Inter. */
export function useChineseRuns(children: ReactNode, weight: FontWeight): ReactNode {
  const face = useChineseFace(weight);
  if (!face) return children;
  const setRun = (run: string, place: number) =>
    place % 2 === 0 ? (
      run
    ) : (
      <Text key={place} style={face}>
        {run}
      </Text>
    );
  const inFace = (child: ReactNode) =>
    typeof child === 'string' && CHINESE_RUN.test(child) ? child.split(CHINESE_RUN).map(setRun) : child;
  return Array.isArray(children) ? Children.map(children, inFace) : inFace(children);
}
