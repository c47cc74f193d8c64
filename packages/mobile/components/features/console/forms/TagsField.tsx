import { MOST_TAGGED_SYMBOLS } from '@tidebell/shared';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SymbolPicker } from '../../../shared';
import { Chip, Field, Row } from '../../../ui';

interface TagsFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string[] | undefined>;
}

export function TagsField<Values extends FieldValues, Output>(binding: TagsFieldProps<Values, Output>) {
  const { t } = useTranslation('console');
  const [picking, setPicking] = useState(false);
  const { value, onChange } = useController(binding).field;
  const tagged: string[] = value ?? [];
  return (
    <Field label={t('fields.symbols')}>
      <Row wrap>
        {tagged.map((symbol) => (
          <Chip
            key={symbol}
            icon={X}
            label={symbol}
            aria-label={t('fields.removeSymbol', { symbol })}
            onPress={() => onChange(tagged.filter((other) => other !== symbol))}
          />
        ))}
        {tagged.length < MOST_TAGGED_SYMBOLS && (
          <Chip icon={Plus} label={t('fields.addSymbol')} onPress={() => setPicking(true)} />
        )}
      </Row>
      <SymbolPicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={({ symbol }) => onChange([...new Set([...tagged, symbol])])}
      />
    </Field>
  );
}
