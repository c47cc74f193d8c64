import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../lib/navigation';
import { themedStyles } from '../../theme';
import { Column, IconButton, Row, Text } from '../ui';

const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.8 };

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Icon buttons. */
  actions?: ReactNode;
  onBack?(): void;
}

/** The header of a screen that was pushed. Children take the title's place. */
export function Header({ title, subtitle, actions, onBack = goBack, children }: PropsWithChildren<HeaderProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={() => onBack()} />
      <Column fill>
        {title ? (
          <Text size={18} weight={700} role="heading" {...ONE_LINE}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text size={11} tone="secondary" {...ONE_LINE}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {actions && <Row gap="none">{actions}</Row>}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  header: { minHeight: 60, paddingHorizontal: space.gutter - 2, paddingVertical: space.sm },
}));
