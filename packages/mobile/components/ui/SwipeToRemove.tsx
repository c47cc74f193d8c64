import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { themedStyles, useTheme } from '../../theme';
import { Row } from './Flex';
import { Text } from './Text';

const SWIPE_DISTANCE = 110;

interface SwipeToRemoveProps {
  label: string;
  enabled: boolean;
  /** For a removal that asks first, and so may not happen. */
  springsBack?: boolean;
  onRemove(): void;
  /** A mouse that lets go of a swipe also clicks the row, which should ignore presses while `swiping`. */
  children(swiping: boolean): ReactNode;
}

export function SwipeToRemove({ label, enabled, springsBack, onRemove, children }: SwipeToRemoveProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      rightThreshold={SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={() => {
        if (springsBack) swipeable.current?.close();
        onRemove();
      }}
      renderRightActions={() => (
        <Row aria-hidden justify="flex-end" style={styles.backdrop}>
          <Trash size={18} color={colors.onFilled} />
          <Text size={13} weight={700} tone="onFilled">
            {label}
          </Text>
        </Row>
      )}
    >
      {children(swiping)}
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  backdrop: { flex: 1, marginVertical: 1, paddingHorizontal: space.xl, backgroundColor: colors.danger },
}));
