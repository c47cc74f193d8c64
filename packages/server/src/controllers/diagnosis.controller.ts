import type { diagnosisEndpoints } from '@tidebell/shared';
import { diagnosisService } from '../services/diagnosis/diagnosis.service';
import { signalRecordService } from '../services/diagnosis/signal-record.service';
import type { Controller } from './controller';

export const diagnosisController: Controller<typeof diagnosisEndpoints> = (context) => ({
  diagnosis: ({ viewer, params }) => diagnosisService(context).full(viewer, params.symbol),
  summary: ({ viewer, params }) => diagnosisService(context).summary(viewer, params.symbol),
  reportCard: ({ viewer, query }) => diagnosisService(context).reportCard(viewer, query.market),
  trackRecord: ({ viewer, query }) => signalRecordService(context).of(viewer, query),
});
