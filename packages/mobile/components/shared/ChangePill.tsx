import { formatPercent } from '@tidebell/shared';
import { NO_VALUE } from '../../lib/format';
import { themedStyles, toneOfChange } from '../../theme';
import { Pill } from '../ui';

export function ChangePill({ percent, size }: { percent: number | null | undefined; size?: 11 | 13 }) {
  const styles = useStyles();
  const label = percent == null ? NO_VALUE : formatPercent(percent);
  // A change that rounds to nothing has no sign, and so no colour.
  return <Pill size={size} label={label} tone={toneOfChange(parseFloat(label))} style={styles.pill} />;
}

const useStyles = themedStyles(() => ({ pill: { minWidth: 62, paddingHorizontal: 6 } }));
