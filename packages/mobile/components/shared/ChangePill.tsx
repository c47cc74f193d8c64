import { formatPercent } from '@tidebell/shared';
import { NO_VALUE } from '../../lib/format';
import { themedStyles, toneOfPercent } from '../../theme';
import { Pill } from '../ui';

export function ChangePill({ percent, size }: { percent: number | null | undefined; size?: 11 | 13 }) {
  const styles = useStyles();
  const label = percent == null ? NO_VALUE : formatPercent(percent);
  return <Pill size={size} label={label} tone={toneOfPercent(percent)} style={styles.pill} />;
}

const useStyles = themedStyles(() => ({ pill: { minWidth: 62, paddingHorizontal: 6 } }));
