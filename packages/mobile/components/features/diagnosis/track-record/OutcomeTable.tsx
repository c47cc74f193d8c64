import type { OutcomeStats, TrackRecord } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../../../theme';
import { Row, TableText } from '../../../ui';
import { formatCount, formatRate, formatReturn } from '../figures';

const COLUMNS = ['signal', 'anyDay', 'index'] as const;

const MEASURES = [
  ['winRate', (stats) => formatRate(stats.winRate)],
  ['likelyRange', (stats) => `${(stats.winRateLow * 100).toFixed(0)}–${formatRate(stats.winRateHigh)}`],
  ['avgReturn', (stats) => formatReturn(stats.avgReturn)],
  ['medianReturn', (stats) => formatReturn(stats.medianReturn)],
  ['worstDrawdown', (stats) => formatReturn(stats.worstDrawdown, 1)],
  ['samples', (stats) => formatCount(stats.samples)],
] as const satisfies [string, (stats: OutcomeStats) => string][];

interface OutcomeTableProps {
  record: TrackRecord;
  headings: Record<(typeof COLUMNS)[number], string>;
}

/** The signal's figures, on a tinted column, beside the same figures without it. */
export function OutcomeTable({ record, headings }: OutcomeTableProps) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  const columns = COLUMNS.flatMap((id) => (record[id] ? [{ id, stats: record[id], own: id === 'signal' }] : []));

  return (
    <View role="table">
      <Row role="row" gap="none" align="stretch">
        <View role="columnheader" style={styles.name} />
        {columns.map(({ id, own }) => (
          <View key={id} role="columnheader" style={[styles.cell, styles.top, own && styles.own]}>
            <TableText size={11} weight={600} tone={own ? 'accent' : 'secondary'} align="center">
              {headings[id]}
            </TableText>
          </View>
        ))}
      </Row>
      {MEASURES.map(([measure, figureOf], row) => {
        const last = row === MEASURES.length - 1 && styles.bottom;
        const minor = measure === 'likelyRange';
        return (
          <Row key={measure} role="row" accessible gap="none" align="stretch">
            <View role="rowheader" style={[styles.name, minor && styles.minor, last]}>
              <TableText size={minor ? 11 : 13} tone="secondary">
                {t(`record.${measure}`)}
              </TableText>
            </View>
            {columns.map(({ id, stats, own }) => (
              <View key={id} role="cell" style={[styles.cell, minor && styles.minor, last, own && styles.own]}>
                <TableText
                  size={minor ? 11 : 13}
                  weight={own && !minor ? 700 : 400}
                  tone={minor ? 'secondary' : 'text'}
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  testID={`${id}-${measure}`}
                >
                  {figureOf(stats)}
                </TableText>
              </View>
            ))}
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  name: { flex: 1.6, justifyContent: 'center', paddingTop: space.sm },
  cell: { flex: 1, minWidth: 70, justifyContent: 'center', paddingTop: space.sm },
  own: { backgroundColor: colors.accent.tint },
  minor: { paddingTop: 0 },
  top: { borderTopLeftRadius: radius.tile, borderTopRightRadius: radius.tile },
  bottom: { paddingBottom: space.sm, borderBottomLeftRadius: radius.tile, borderBottomRightRadius: radius.tile },
}));
