import type { TrackVerdict } from '@tidebell/shared';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import type { Tone } from '../../../../theme';

export const VERDICT_LOOKS: Record<TrackVerdict, { icon: LucideIcon; tone: Tone }> = {
  better: { icon: CircleCheck, tone: 'green' },
  noEdge: { icon: Scale, tone: 'neutral' },
  worse: { icon: CircleX, tone: 'red' },
  tooFew: { icon: Hourglass, tone: 'amber' },
};
