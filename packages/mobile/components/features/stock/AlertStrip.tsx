import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles, TOUCH_TARGET, useTheme } from '../../../theme';
import { Column, ListCard, MenuRow, Sheet, Text, Touchable } from '../../ui';
import { openAlert } from '../alerts/editor-link';
import { useSymbolAlerts } from '../alerts/useAlerts';

/** A security's active alerts: the newest in words, and a list if there are more. */
export function AlertStrip({ symbol }: { symbol: string }) {
  const { t } = useTranslation('stock');
  const { colors } = useTheme();
  const styles = useStyles();
  const [listing, setListing] = useState(false);
  const alerts = useSymbolAlerts(symbol).filter(({ state }) => state === 'active');
  if (alerts.length === 0) return null;

  const [newest, ...others] = alerts;
  const title = t('activeAlerts', { count: alerts.length });
  function edit(id: string): void {
    setListing(false);
    openAlert(id);
  }

  return (
    <>
      <Touchable
        testID="alert-strip"
        aria-label={`${title}: ${newest.ruleText}`}
        feedback="dim"
        onPress={() => (others.length > 0 ? setListing(true) : edit(newest.id))}
        style={styles.strip}
      >
        <Bell size={16} color={colors.amber.text} />
        <Column fill>
          <Text size={13} weight={600} tone="amber" numberOfLines={1}>
            {newest.ruleText}
          </Text>
        </Column>
        {others.length > 0 && (
          <Text size={13} tone="amber">
            {t('moreAlerts', { more: others.length })}
          </Text>
        )}
        <ChevronRight size={16} color={colors.amber.text} />
      </Touchable>
      <Sheet visible={listing} title={title} onClose={() => setListing(false)}>
        <ListCard>
          {alerts.map(({ id, ruleText, note }) => (
            <MenuRow
              key={id}
              icon={Bell}
              tone="amber"
              title={ruleText}
              hint={note ?? undefined}
              onPress={() => edit(id)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.amber.tint,
  },
}));
