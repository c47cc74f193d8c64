import { PLAN_LIMITS } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUser } from '../../../../store/session';
import { themedStyles } from '../../../../theme';
import { Row, Text } from '../../../ui';

export function SlotMeter({ used }: { used: number }) {
  const { t } = useTranslation('alerts');
  const limit = PLAN_LIMITS[useUser()?.plan ?? 'free'].activeAlerts;
  const styles = useStyles(Math.min(100, Math.round((used / limit) * 100)));

  return (
    <Row gap="md">
      <Text size={13} weight={600} tone="secondary">
        {t('slots', { used, limit })}
      </Text>
      <View aria-hidden style={styles.track}>
        <View style={styles.fill} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }, percent: number) => ({
  track: { flex: 1, borderRadius: 2, backgroundColor: colors.border },
  fill: {
    width: `${percent}%` as const,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors[percent === 100 ? 'amber' : 'accent'].mark,
  },
}));
