import { millisecondsInDay } from 'date-fns/constants';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { Select } from '../../../ui';
import { useToday } from '../usePieceState';

const DAYS_OFFERED = [-3, -2, -1, 0, 1, 2, 3, 4, 5, 6, 7];

interface DateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function DateField<Values extends FieldValues, Output>(binding: DateFieldProps<Values, Output>) {
  const { t } = useTranslation('console');
  const format = useFormat();
  const today = useToday();
  const { field } = useController(binding);
  const value: string = field.value;
  const near = DAYS_OFFERED.map((days) =>
    new Date(Date.parse(today) + days * millisecondsInDay).toISOString().slice(0, 10),
  );
  return (
    <Select
      label={t('fields.date')}
      hint={value > today ? t('fields.dateHint') : undefined}
      options={[...new Set([...near, value])]
        .sort()
        .map((date) => ({ value: date, label: format.time(date, 'weekday') }))}
      value={value}
      onChange={field.onChange}
    />
  );
}
