import type { Alert } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../../store/connection';
import { themedStyles } from '../../../../theme';
import { Column, IconTile, Row, showToast, Switch, Text, Touchable } from '../../../ui';
import { SwipeToRemove } from '../../../ui/SwipeToRemove';
import { AlertStatus } from '../AlertStatus';
import { openAlert } from '../editor-link';
import { Readings } from '../Readings';
import { RULE_LOOKS } from '../rule-looks';
import { useDeleteAlert } from '../useDeleteAlert';
import { Standing } from './Standing';

interface AlertRowProps {
  alert: Alert;
  onSwitch(alert: Alert, on: boolean): void;
}

export function AlertRow({ alert, onSwitch }: AlertRowProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const styles = useStyles();
  const online = useOnline();
  const deleteAlert = useDeleteAlert();
  const active = alert.state === 'active';
  const { readings } = alert.monitoring;
  const asChecklist = active && alert.kind === 'condition' && readings.length > 0;
  const { icon, tone } = RULE_LOOKS[alert.kind];
  const ifOnline = (act: () => unknown) => () => (online ? act() : showToast({ tone: 'amber', message: t('offline') }));
  const edit = ifOnline(() => openAlert(alert.id));
  const remove = ifOnline(() => deleteAlert(alert));

  return (
    <SwipeToRemove label={t('common:delete')} enabled={online} springsBack onRemove={remove}>
      {(swiping) => (
        <Row testID="alert" align="flex-start" gap="none" style={styles.row}>
          <Touchable
            feedback="dim"
            onPress={() => swiping || edit()}
            onLongPress={() => swiping || remove()}
            accessibilityActions={[{ name: 'delete', label: t('common:delete') }]}
            onAccessibilityAction={remove}
            style={styles.body}
          >
            <Column align="center" style={styles.mark}>
              <IconTile icon={icon} tone={active ? tone : 'neutral'} size={26} />
            </Column>
            <Column fill style={styles.words}>
              {asChecklist ? (
                <Readings leading readings={readings} />
              ) : (
                <Text size={13} weight={600} tone={active ? 'text' : 'secondary'}>
                  {alert.ruleText}
                </Text>
              )}
              {alert.note ? (
                <Text size={13} tone="secondary" numberOfLines={2}>
                  {t('quoted', { note: alert.note })}
                </Text>
              ) : null}
              {active && <Standing alert={alert} />}
              <AlertStatus alert={alert} />
            </Column>
          </Touchable>
          <Column style={styles.switch}>
            <Switch
              label={`${alert.symbol} ${alert.ruleText}`}
              value={active}
              disabled={!online || alert.state === 'expired'}
              onChange={(on) => onSwitch(alert, on)}
            />
          </Column>
        </Row>
      )}
    </SwipeToRemove>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: { backgroundColor: colors.card },
  body: { flex: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingRight: space.sm },
  mark: { width: 40 },
  words: { gap: 6, paddingTop: space.xs },
  switch: { paddingTop: 3, paddingRight: space.md },
}));
