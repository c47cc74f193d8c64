import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

/** The tone and icon of a signal, by its direction. */
export const DIRECTION_LOOKS = {
  up: { tone: 'rise', icon: ArrowUp },
  down: { tone: 'fall', icon: ArrowDown },
  neutral: { tone: 'neutral' },
} as const;
