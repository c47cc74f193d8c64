import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToast } from '../../store/toast';
import { COLUMN_WIDTH, themedStyles } from '../../theme';
import { Button } from './Button';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 7000;

export function ToastView() {
  const styles = useStyles(useSafeAreaInsets().top);
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, title, tone = 'accent', action } = toast;
  const icon = toast.icon ?? (tone === 'red' || tone === 'amber' ? CircleAlert : CircleCheck);

  return (
    <View style={[styles.layer, !action && styles.passive]}>
      <Animated.View key={message} role="alert" entering={FadeInUp.duration(180)} style={styles.toast}>
        <Pressable onPress={hideToast} style={styles.body}>
          <IconTile icon={icon} tone={tone} />
          <Column fill>
            {title ? (
              <Text size={13} weight={700}>
                {title}
              </Text>
            ) : null}
            <Text size={13} weight={title ? 400 : 600}>
              {message}
            </Text>
          </Column>
        </Pressable>
        {action && (
          <Button
            compact
            variant="text"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }, top: number) => ({
  layer: {
    position: 'absolute',
    top: top + space.xs,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.md,
  },
  // A toast with nothing to press must not block the header beneath it.
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 10 },
}));
