import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../../theme';
import { Logo } from '../../shared/Logo';
import { Column, Row, Text } from '../../ui';

/** The logo over the app's name and tagline, or beside them if `compact`. */
export function Brand({ compact }: { compact: boolean }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const Stack = compact ? Row : Column;
  const align = compact ? 'auto' : 'center';
  return (
    <Stack gap="md" align="center" justify="center" style={styles.brand}>
      <Logo size={compact ? 48 : 64} />
      <Column gap={compact ? 'none' : 'xs'} style={styles.words}>
        <Text size={24} weight={700} tone="onFilled" align={align}>
          {t('appName')}
        </Text>
        <Text size={compact ? 11 : 13} tone="onFilled" align={align} style={styles.tagline}>
          {t('tagline')}
        </Text>
      </Column>
    </Stack>
  );
}

const useStyles = themedStyles(({ space }) => ({
  brand: { paddingHorizontal: space.lg },
  words: { flexShrink: 1 },
  tagline: { opacity: 0.8 },
}));
