import type { AlertReading } from '@tidebell/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { NO_VALUE } from '../../../lib/format';
import { themedStyles, useTheme } from '../../../theme';
import { Column, Row, Text } from '../../ui';

const COMPACT_FROM = 100_000;
const LEADING = { size: 13, weight: 600 } as const;
const SUPPORTING = { size: 11, tone: 'secondary' } as const;

interface ReadingsProps {
  readings: AlertReading[];
  /** The tests stand in for the rule's sentence, which would only repeat them. */
  leading?: boolean;
}

/** The numbers that a rule is looking at: a tick or a gap for each test, and an indicator's lines on one row. */
export function Readings({ readings, leading }: ReadingsProps) {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  const tests = readings.filter(({ met }) => met !== null);
  const lines = readings.filter(({ met }) => met === null);

  function write(value: number | null): string {
    if (value === null) return NO_VALUE;
    const size = Math.abs(value);
    return size >= COMPACT_FROM
      ? format.compact(value)
      : String(Number(size < 10 ? value.toPrecision(3) : value.toFixed(2)));
  }

  return (
    <Column gap="xs">
      {tests.map(({ label, value, target, met }, index) => {
        const Mark = met ? CircleCheck : CircleDashed;
        // A signal or a pattern is 1 or 0, which its tick already says.
        const yesOrNo = target === 0 && (value === 0 || value === 1);
        const figures =
          target === null || yesOrNo ? '' : t('readings.against', { value: write(value), target: write(target) });
        return (
          <Row
            key={index}
            align="flex-start"
            gap="xs"
            accessible
            aria-label={`${label} ${figures}, ${t(met ? 'readings.met' : 'readings.unmet')}`}
          >
            <Column style={styles.mark}>
              <Mark size={13} color={met ? colors.green.text : colors.secondary} />
            </Column>
            <Row fill wrap align="baseline" justify="space-between" style={styles.lines}>
              <Text {...(leading ? LEADING : SUPPORTING)}>{label}</Text>
              <Text size={11} weight={600} tone={leading ? 'secondary' : 'text'}>
                {figures}
              </Text>
            </Row>
          </Row>
        );
      })}
      {lines.length > 0 && (
        <Row wrap style={styles.lines}>
          {lines.map(({ label, value }) => (
            <Text key={label} size={11} tone="secondary">
              {label}{' '}
              <Text size={11} weight={600}>
                {write(value)}
              </Text>
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles(() => ({ mark: { paddingTop: 2 }, lines: { rowGap: 0 } }));
