import { ALERT_BOUNDS, alertEndpoints } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApi';
import { themedStyles } from '../../../../theme';
import { Chip, Field, Row } from '../../../ui';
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
          <Row wrap style={styles.presets}>
            {presets.map(({ id, name, conditions, repeat }) => (
              <Chip key={id} label={name} onPress={() => set({ conditions, repeat })} />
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

const useStyles = themedStyles(() => ({ presets: { rowGap: 0 } }));
