import type { ParamDef } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../../theme';
import { NumberInput, Row } from '../../ui';
import { fitsParam, typedValue, type TypedParams } from './params';

interface ParamFieldsProps {
  defs: ParamDef[];
  value: TypedParams;
  onChange(value: TypedParams): void;
}

export function ParamFields({ defs, value, onChange }: ParamFieldsProps) {
  const { t } = useTranslation('conditions');
  const styles = useStyles(useWindowDimensions().fontScale);
  if (defs.length === 0) return null;

  return (
    <Row wrap align="flex-start">
      {defs.map((def) => {
        const typed = typedValue(def, value);
        const bounds = t(def.step === 1 ? 'params.whole' : 'params.range', { min: def.min, max: def.max });
        return (
          <View key={def.name} style={styles.cell}>
            <NumberInput
              label={def.label}
              signed={def.min < 0}
              value={typed}
              error={fitsParam(def, typed) ? undefined : bounds}
              onChange={(next) => onChange({ ...value, [def.name]: next })}
            />
          </View>
        );
      })}
    </Row>
  );
}

// Larger text puts fewer in a row, since a label that wrapped would push its input out of line.
const useStyles = themedStyles((_, fontScale: number) => ({ cell: { flexGrow: 1, flexBasis: 96 * fontScale } }));
