import { DISCLAIMER, inLocale } from '@tidebell/shared';
import type { LucideIcon } from 'lucide-react-native';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMarketStatuses } from '../../hooks/useMarketStatus';
import { useLocale } from '../../store/preferences';
import { themedStyles, useTheme } from '../../theme';
import { Column, Row, Text } from '../ui';

export function FinePrint({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="xs" align="flex-start">
      <View style={styles.icon}>
        <Icon size={12} color={colors.secondary} />
      </View>
      <Text size={11} tone="secondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

export function Disclaimer() {
  const { t } = useTranslation();
  const notice = inLocale(DISCLAIMER, useLocale());
  return <FinePrint icon={Info} text={t('disclaimer', { notice })} />;
}

/** Names the feed, which is the live one unless another is given. */
export function SourceLabel({ source }: { source?: string }) {
  const { t } = useTranslation();
  const live = useMarketStatuses()?.[0]?.source;
  const name = source ?? live;
  return name ? <FinePrint icon={Database} text={t('source', { name })} /> : null;
}

/** Ends a screen that shows both prices and signals. */
export function Footnotes() {
  return (
    <Column gap="xs">
      <SourceLabel />
      <Disclaimer />
    </Column>
  );
}

const useStyles = themedStyles(() => ({ icon: { padding: 2 }, text: { flexShrink: 1 } }));
