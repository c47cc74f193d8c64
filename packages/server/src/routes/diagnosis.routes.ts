import { diagnosisEndpoints } from '@tidebell/shared';
import { diagnosisController } from '../controllers/diagnosis.controller';
import { routeGroup } from './route-group';

export const diagnosisRoutes = [routeGroup('Diagnosis and backtests', diagnosisEndpoints, diagnosisController)];
