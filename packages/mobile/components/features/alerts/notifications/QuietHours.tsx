import type { NotificationSettings } from '@tidebell/shared';
import { getCalendars } from 'expo-localization';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../../../theme';
import { SectionHeader } from '../../../shared';
import { Banner, Column, ListCard, Row, Select, SwitchRow } from '../../../ui';

type Hours = NotificationSettings['quietHours'];

const HALF_HOURS = Array.from(
  { length: 48 },
  (_, half) => `${String(Math.floor(half / 2)).padStart(2, '0')}:${half % 2 ? '30' : '00'}`,
);
const SHOWN_BEFORE = 4;

/** Once round the clock from a little before `chosen`, so that the likely choices need no scrolling. */
function timesAround(chosen: string): string[] {
  const times = [...new Set([...HALF_HOURS, chosen])].sort();
  const first = times.indexOf(chosen) - SHOWN_BEFORE;
  return [...times.slice(first), ...times.slice(0, first)];
}

interface QuietHoursProps {
  value: Hours;
  disabled: boolean;
  onChange(change: Partial<Hours>): void;
}

export function QuietHours({ value, disabled, onChange }: QuietHoursProps) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const timeZone = getCalendars()[0].timeZone ?? value.timeZone;

  const picker = (edge: 'start' | 'end', otherEdge: string) => (
    <Column fill>
      <Select
        label={t(`settings.${edge}`)}
        disabled={disabled}
        options={timesAround(value[edge])
          .filter((time) => time !== otherEdge)
          .map((time) => ({ value: time, label: time }))}
        value={value[edge]}
        onChange={(time) => onChange({ [edge]: time })}
      />
    </Column>
  );

  return (
    <>
      <SectionHeader title={t('settings.quietHours')} icon={Moon} />
      <ListCard>
        <SwitchRow
          title={t('settings.silence')}
          hint={t('settings.silenceHint')}
          disabled={disabled}
          value={value.enabled}
          onChange={(enabled) => onChange({ enabled, timeZone })}
        />
        {value.enabled && (
          <Column gap="md" style={styles.hours}>
            <Row gap="md">
              {picker('start', value.end)}
              {picker('end', value.start)}
            </Row>
            {timeZone !== value.timeZone && (
              <Banner
                message={t('settings.otherZone', { zone: value.timeZone.replaceAll('_', ' ') })}
                action={{ label: t('settings.useLocalZone'), onPress: () => onChange({ timeZone }) }}
              />
            )}
          </Column>
        )}
      </ListCard>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ hours: { padding: space.lg } }));
