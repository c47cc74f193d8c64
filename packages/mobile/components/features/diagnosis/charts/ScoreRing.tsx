import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { NO_VALUE } from '../../../../lib/format';
import { themedStyles, useTheme, type Tone } from '../../../../theme';
import { Text } from '../../../ui';

const SIZES = { 78: { stroke: 7, text: 28 }, 44: { stroke: 4, text: 15 } } as const;

const toneOfScore = (score: number): Tone => (score >= 70 ? 'green' : score >= 40 ? 'amber' : 'red');

interface ScoreRingProps {
  score: number | null;
  size: keyof typeof SIZES;
  testID?: string;
}

export function ScoreRing({ score, size, testID }: ScoreRingProps) {
  const { t } = useTranslation('diagnosis');
  const { colors } = useTheme();
  const styles = useStyles(size);
  const { stroke, text } = SIZES[size];
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - stroke / 2, strokeWidth: stroke, fill: 'none' };
  const round = 2 * Math.PI * circle.r;
  const label = score === null ? t('score.none') : t('score.spoken', { score });

  return (
    <View accessible role="img" aria-label={label} testID={testID} style={styles.ring}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {score !== null && (
          <Circle
            {...circle}
            stroke={colors[toneOfScore(score)].mark}
            strokeDasharray={[(round * score) / 100, round]}
            strokeLinecap="round"
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <Text size={text} weight={800} tone={score === null ? 'secondary' : 'text'} allowFontScaling={false}>
        {score ?? NO_VALUE}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((_, size: number) => ({
  ring: { width: size, height: size, alignItems: 'center', justifyContent: 'center' },
}));
