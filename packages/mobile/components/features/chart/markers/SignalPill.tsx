import type { Signal } from '@tidebell/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import { Pill } from '../../../ui';

const LOOKS = {
  up: { tone: 'rise', icon: ArrowUp },
  down: { tone: 'fall', icon: ArrowDown },
  neutral: { tone: 'neutral', icon: Minus },
  reduce: { tone: 'amber', icon: Minus },
} as const;

export function SignalPill({ signal, label }: { signal: Pick<Signal, 'kind' | 'direction'>; label: string }) {
  return <Pill size={13} label={label} {...LOOKS[signal.kind === 'reduce' ? 'reduce' : signal.direction]} />;
}
