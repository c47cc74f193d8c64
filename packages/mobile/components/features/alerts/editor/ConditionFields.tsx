import { ALERT_BOUNDS, alertEndpoints } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApi';
import { themedStyles, TOUCH_TARGET } from '../../../../theme';
import { Card, Field, Row, Text } from '../../../ui';
import { ConditionsEditor } from '../../conditions/ConditionsEditor';
import type { AlertForm } from './useAlertForm';

export function ConditionFields({ form: { values, set } }: { form: AlertForm }) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const presets = useApiQuery(alertEndpoints.presets, {}, { staleTime: Infinity }).data;

  return (
    <>
      {/* A preset replaces the list, so it is offered only while there is nothing to lose. */}
      {presets && values.conditions.length === 0 && (
        <Field label={t('editor.presets')}>
          <Row wrap align="stretch">
            {presets.map(({ id, name, conditions, repeat }) => (
              <Card key={id} onPress={() => set({ conditions, repeat })} style={styles.preset}>
                <Text size={13} weight={600}>
                  {name}
                </Text>
              </Card>
            ))}
          </Row>
        </Field>
      )}
      <ConditionsEditor
        formulas
        max={ALERT_BOUNDS.conditions}
        interval={values.interval}
        value={values.conditions}
        onChange={(conditions) => set({ conditions })}
      />
    </>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  preset: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
}));
