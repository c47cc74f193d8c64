import type { AlertKind } from '@tidebell/shared';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Percent from 'lucide-react-native/icons/percent';
import type { Tone } from '../../../theme';

export const RULE_LOOKS: Record<AlertKind, { icon: LucideIcon; tone: Tone }> = {
  priceAbove: { icon: ArrowUpToLine, tone: 'rise' },
  priceBelow: { icon: ArrowDownToLine, tone: 'fall' },
  changePct: { icon: Percent, tone: 'amber' },
  indicatorReversal: { icon: Activity, tone: 'accent' },
  condition: { icon: ListChecks, tone: 'blue' },
};
