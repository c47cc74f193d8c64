import type { HorizonRecord } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NO_VALUE } from '../../../../lib/format';
import { themedStyles, toneOfPercent } from '../../../../theme';
import { Column, Row, TableText } from '../../../ui';
import { BalanceBar } from '../charts/BalanceBar';
import { formatRate, formatReturn } from '../figures';

const COLUMNS = ['band', 'beatRate', 'excess'] as const;
/** A bar is full at ten points from even. The scale is fixed, so that a weak record looks weak. */
const FULL_BAR = 0.1;

function BandRow({ band, score }: { band: HorizonRecord['bands'][number]; score: number }) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  const { scoreFrom, scoreTo, samples, beatRate, avgExcess } = band;
  const own = scoreFrom <= score && score <= scoreTo;

  return (
    <Row role="row" accessible style={[styles.row, own && styles.own]}>
      <Column role="rowheader" style={styles.band}>
        <TableText size={13} weight={700}>{`${scoreFrom}–${scoreTo}`}</TableText>
        {own && (
          <TableText size={11} tone="accent">
            {t('report.thisStock')}
          </TableText>
        )}
      </Column>
      <Row role="cell" justify="flex-end" style={styles.beatRate}>
        {samples > 0 && <BalanceBar value={(beatRate - 0.5) / FULL_BAR} width={64} />}
        <TableText size={13}>{samples > 0 ? formatRate(beatRate, 1) : NO_VALUE}</TableText>
      </Row>
      <TableText
        role="cell"
        size={13}
        weight={600}
        tone={toneOfPercent(avgExcess * 100)}
        align="right"
        style={styles.excess}
      >
        {samples > 0 ? formatReturn(avgExcess) : NO_VALUE}
      </TableText>
    </Row>
  );
}

export function BandTable({ bands, score }: Pick<HorizonRecord, 'bands'> & { score: number }) {
  const { t } = useTranslation('diagnosis');
  const styles = useStyles();
  return (
    <View role="table" style={styles.table}>
      <Row role="row" style={styles.row}>
        {COLUMNS.map((column) => (
          <TableText
            key={column}
            role="columnheader"
            size={11}
            weight={600}
            tone="secondary"
            align={column === 'band' ? 'auto' : 'right'}
            style={styles[column]}
          >
            {t(`report.${column}`)}
          </TableText>
        ))}
      </Row>
      {[...bands].reverse().map((band) => (
        <BandRow key={band.scoreFrom} band={band} score={score} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  table: { marginHorizontal: -space.sm },
  row: { minHeight: 34, paddingHorizontal: space.sm, paddingVertical: space.xs },
  own: { borderRadius: radius.tile, backgroundColor: colors.accent.tint },
  band: { flex: 1 },
  beatRate: { flex: 2 },
  excess: { flex: 1.3 },
}));
