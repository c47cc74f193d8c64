import { BlurTargetView, BlurView } from 'expo-blur';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Button, Column, IconTile, Row, Text } from '../ui';

interface PremiumBlurProps {
  title: string;
  hint?: string;
  /** One line, for a space as low as a chart panel. */
  compact?: boolean;
  /** Runs before the Plan screen opens: close a sheet here. */
  onLeave?(): void;
  style?: StyleProp<ViewStyle>;
}

function RowShapes() {
  const styles = useStyles();
  return Array.from({ length: 8 }, (_, index) => (
    <Row key={index} gap="md" style={styles.shapeRow}>
      <View style={styles.tileShape} />
      <Column fill>
        <View style={styles.nameShape} />
      </Column>
      <View style={styles.priceShape} />
    </Row>
  ));
}

/** An offer over blurred shapes. The children are those shapes, and never the paid content itself. */
export function PremiumBlur({
  title,
  hint,
  compact,
  onLeave,
  style,
  children = <RowShapes />,
}: PropsWithChildren<PremiumBlurProps>) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const shapes = useRef<View>(null);

  function openPlan(): void {
    onLeave?.();
    router.push('/plan');
  }

  return (
    <View testID="premium-blur" style={[styles.frame, style]}>
      <BlurTargetView ref={shapes} aria-hidden style={StyleSheet.absoluteFill}>
        {children}
      </BlurTargetView>
      <BlurView
        blurTarget={shapes}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={45}
        tint={scheme}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.veil} />
      {compact ? (
        <Row gap="md" style={styles.line}>
          <Column fill>
            <Text size={13} weight={700}>
              {title}
            </Text>
            {hint ? <Text size={11}>{hint}</Text> : null}
          </Column>
          <Button compact icon={Crown} label={t('subscribe')} onPress={openPlan} />
        </Row>
      ) : (
        <Column gap="md" align="center" style={styles.offer}>
          <IconTile icon={Crown} tone="amber" size={56} />
          <Text size={18} weight={700} align="center">
            {title}
          </Text>
          {hint ? (
            <Text size={13} align="center">
              {hint}
            </Text>
          ) : null}
          <Button label={t('subscribe')} onPress={openPlan} />
        </Column>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  veil: { position: 'absolute', inset: 0, opacity: 0.45, backgroundColor: colors.card },
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  offer: { paddingHorizontal: space.xxl, paddingVertical: 56 },
  shapeRow: { height: 64, paddingHorizontal: space.md, opacity: 0.6 },
  tileShape: { width: 40, height: 40, borderRadius: radius.tile, backgroundColor: colors.accent.mark },
  nameShape: { width: '55%', height: 14, borderRadius: radius.pill, backgroundColor: colors.neutral.mark },
  priceShape: { width: 62, height: 22, borderRadius: radius.pill, backgroundColor: colors.rise.mark },
}));
