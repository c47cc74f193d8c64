import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { themedStyles, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, tone, action, children }: PropsWithChildren<EmptyStateProps>) {
  const styles = useStyles();
  return (
    <Column gap="xl" align="center" justify="center" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Column gap="sm" style={styles.words}>
        <Text size={18} weight={700} align="center" role="heading">
          {title}
        </Text>
        {hint ? (
          <Text tone="secondary" align="center">
            {hint}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ space }) => ({
  state: { flexGrow: 1, paddingVertical: space.xxxl, paddingHorizontal: space.lg },
  words: { maxWidth: 320 },
  action: { minWidth: 160 },
}));
