import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ViewProps } from 'react-native';
import { themedStyles, TOUCH_TARGET, useTheme, type Tone } from '../../theme';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps extends ViewProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, title, tone = 'blue', icon: Icon = Info, action, style, ...props }: BannerProps) {
  const { colors } = useTheme();
  const styles = useStyles(tone);
  return (
    <Row
      gap="none"
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      {...props}
      style={[styles.banner, style]}
    >
      <Icon size={16} color={colors[tone].text} />
      <Column fill style={styles.words}>
        {title ? (
          <Text size={13} weight={700} tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text size={13} tone={tone}>
          {message}
        </Text>
      </Column>
      {action && (
        <Touchable feedback="dim" onPress={() => action.onPress()} style={styles.action}>
          <Text size={13} weight={700} tone={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, radius, space }, tone: Tone) => ({
  banner: { paddingLeft: space.md, borderRadius: radius.tile, backgroundColor: colors[tone].tint },
  words: { padding: 10 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: space.xs,
    paddingRight: 14,
  },
}));
