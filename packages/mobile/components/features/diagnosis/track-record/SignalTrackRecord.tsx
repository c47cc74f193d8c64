import { diagnosisEndpoints, type EndpointRequest } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApi';
import { QueryView } from '../../../shared';
import { Card, Skeleton, Subheading } from '../../../ui';
import { TrackRecordView } from './TrackRecordView';

interface SignalTrackRecordProps {
  query: EndpointRequest<typeof diagnosisEndpoints.trackRecord>['query'];
  timeZone: string;
}

/** Fetches and shows how one signal has done on one stock. */
export function SignalTrackRecord({ query, timeZone }: SignalTrackRecordProps) {
  const { t } = useTranslation('diagnosis');
  const record = useApiQuery(diagnosisEndpoints.trackRecord, { query });
  return (
    <Card>
      <Subheading>{t('record.onThisStock')}</Subheading>
      <QueryView query={record} skeleton={<Skeleton height={280} />}>
        {(loaded) => <TrackRecordView record={loaded} interval={query.interval} timeZone={timeZone} />}
      </QueryView>
    </Card>
  );
}
