import { BRIEFING_SECTIONS, briefingDeadline, CONTENT_DRAFTS, type NextBriefing, type Piece } from '@tidebell/shared';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { useServerNow } from '../../../../hooks/useMarketStatus';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { themedStyles } from '../../../../theme';
import { Banner, TextField } from '../../../ui';
import { DateField } from './DateField';
import { FormFrame } from './FormFrame';

function Deadline({ date }: { date: string }) {
  const { t } = useTranslation('console');
  const format = useFormat();
  const now = useServerNow();
  if (now === undefined) return null;
  const left = differenceInMinutes(briefingDeadline(date), now, { roundingMethod: 'ceil' });
  return (
    <Banner
      icon={AlarmClock}
      tone={left > 0 ? 'blue' : 'amber'}
      title={t('deadline.title', { day: format.time(date, 'weekday') })}
      message={
        left > 0 ? t('deadline.left', { hours: Math.floor(left / 60), minutes: left % 60 }) : t('deadline.passed')
      }
    />
  );
}

interface BriefingFormProps {
  piece?: Piece<'briefings'>;
  start?: Omit<NextBriefing, 'draft'>;
}

export function BriefingForm({ piece, start }: BriefingFormProps) {
  const { t } = useTranslation('research');
  const styles = useStyles();
  const form = useSchemaForm(CONTENT_DRAFTS.briefings, {
    defaultValues: piece ?? { ...start, outlook: '', news: '', watch: '', hidden: true },
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  return (
    <FormFrame kind="briefings" piece={piece} form={form}>
      {!piece?.publishedAt && <Deadline date={date} />}
      <DateField control={control} name="date" />
      {BRIEFING_SECTIONS.map((name) => (
        <TextField
          key={name}
          multiline
          control={control}
          name={name}
          label={t(`sections.${name}`)}
          style={styles.section}
        />
      ))}
    </FormFrame>
  );
}

const useStyles = themedStyles(() => ({ section: { minHeight: 220 } }));
