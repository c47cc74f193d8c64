import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { themedStyles, type Tone } from '../../theme';
import { IconTile, Row, Text } from '../ui';

interface SectionHeaderProps {
  title: string;
  icon?: LucideIcon;
  tone?: Tone;
  trailing?: ReactNode;
  /** Leaves out the space above, as at the top of a card. */
  flush?: boolean;
}

export function SectionHeader({ title, icon, tone, trailing, flush }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <Row style={!flush && styles.spaced}>
      {icon && <IconTile icon={icon} tone={tone} size={26} />}
      <Text size={16} weight={700} role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({ spaced: { marginTop: space.sm }, title: { flex: 1 } }));
