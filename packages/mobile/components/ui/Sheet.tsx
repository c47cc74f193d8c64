import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLUMN_WIDTH, themedStyles } from '../../theme';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Overlays } from './Overlays';
import { Text } from './Text';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const SETTLE = { duration: 200, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  visible: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Takes the full height, so that it does not jump as its content changes. */
  tall?: boolean;
  /** Switch off when the content is a list that scrolls by itself. */
  scroll?: boolean;
}

function Panel({ onClose, title, subtitle, footer, tall, scroll = true, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(insets.top, insets.bottom);
  const offset = useSharedValue(ENTRY_OFFSET);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SETTLE)), [offset]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      offset.set(withTiming(0, SETTLE));
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, tall && styles.tall, slide]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Column fill>
                <Text size={18} weight={700} role="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text size={13} tone="secondary">
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
              <IconButton variant="plain" icon={X} label={t('close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixed]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Its content is mounted only while it is visible. */
export function Sheet(props: PropsWithChildren<SheetProps>) {
  if (!props.visible) return null;
  return (
    <Layer label={props.title} onClose={props.onClose}>
      <GestureHandlerRootView>
        <Panel {...props} />
        <Overlays />
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themedStyles(({ colors, radius, space }, top: number, bottom: number) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingTop: top + space.xxxl,
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingBottom: bottom,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  tall: { flex: 1 },
  header: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.sm, gap: space.xs },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
  fixed: { flexGrow: 1, flexShrink: 1, paddingBottom: 0 },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
}));
