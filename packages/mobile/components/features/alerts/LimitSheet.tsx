import { PLAN_LIMITS } from '@tidebell/shared';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../store/session';
import { Button, Card, Column, IconTile, ListCard, MenuRow, Row, Sheet, Subheading, Text } from '../../ui';
import { useAlerts, useQuickChange } from './useAlerts';

interface LimitSheetProps {
  visible: boolean;
  onClose(): void;
  /** Another alert has been paused, so what was refused can be tried again. */
  onSlotFreed(): void;
}

function UpgradeOffer({ onLeave }: { onLeave(): void }) {
  const { t } = useTranslation(['alerts', 'common']);
  return (
    <Card tone="accent">
      <Row gap="md">
        <IconTile icon={Crown} size={40} />
        <Column fill>
          <Text weight={700}>{t('limit.offer', { limit: PLAN_LIMITS.premium.activeAlerts })}</Text>
          <Text size={13} tone="secondary">
            {t('limit.offerHint')}
          </Text>
        </Column>
      </Row>
      <Button
        label={t('limit.upgrade')}
        onPress={() => {
          onLeave();
          router.push('/plan');
        }}
      />
    </Card>
  );
}

/** Shown when every slot is taken: upgrade, or pause another alert without leaving the draft. */
export function LimitSheet({ visible, onClose, onSlotFreed }: LimitSheetProps) {
  const { t } = useTranslation('alerts');
  const plan = useUser()?.plan ?? 'free';
  const active = useAlerts().data?.filter(({ state }) => state === 'active') ?? [];
  const change = useQuickChange({ onDone: onSlotFreed });

  return (
    <Sheet visible={visible} onClose={onClose} title={t('limit.title', { limit: PLAN_LIMITS[plan].activeAlerts })}>
      {plan === 'free' && <UpgradeOffer onLeave={onClose} />}
      <Subheading>{t('limit.swap')}</Subheading>
      <ListCard>
        {active.map((alert) => (
          <MenuRow
            key={alert.id}
            title={alert.name}
            hint={alert.ruleText}
            trailing={
              <Button
                compact
                variant="outline"
                label={t('limit.pause')}
                accessibilityLabel={`${t('limit.pause')}: ${alert.symbol} ${alert.ruleText}`}
                onPress={() => {
                  onClose();
                  change(alert, { state: 'paused' });
                }}
              />
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
