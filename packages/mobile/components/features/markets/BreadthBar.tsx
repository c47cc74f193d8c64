import type { Movers } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../../theme';
import { Column, Row, Text } from '../../ui';

const PARTS = [
  { name: 'up', tone: 'rise' },
  { name: 'flat', tone: 'neutral' },
  { name: 'down', tone: 'fall' },
] as const;

/** How many of a market's stocks are up, unchanged and down. */
export function BreadthBar({ breadth }: Pick<Movers, 'breadth'>) {
  const { t } = useTranslation('markets');
  const styles = useStyles();
  const present = PARTS.filter(({ name }) => breadth[name] > 0);
  if (present.length === 0) return null;

  return (
    <Column gap="xs">
      <View style={styles.bar}>
        {present.map(({ name }) => (
          <View key={name} style={[styles[name], { flexGrow: breadth[name] }]} />
        ))}
      </View>
      <Row justify="space-between">
        {PARTS.map(({ name, tone }) => (
          <Text key={name} size={11} weight={600} tone={tone}>
            {t(`breadth.${name}`, { stocks: breadth[name] })}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 2, height: 4, borderRadius: 2, overflow: 'hidden' },
  up: { backgroundColor: colors.rise.mark },
  flat: { backgroundColor: colors.neutral.mark },
  down: { backgroundColor: colors.fall.mark },
}));
