import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { radius as radii, themedStyles } from '../../theme';

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height = 14,
  width = '100%',
  radius = height > 48 ? radii.card : radii.pill,
}: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)), [opacity]);
  return <Animated.View style={[styles.block, { height, width, borderRadius: radius }, pulse]} />;
}

const useStyles = themedStyles(({ colors }) => ({ block: { backgroundColor: colors.border } }));
