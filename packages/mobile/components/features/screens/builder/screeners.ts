import { FIELD_GROUPS, type Condition, type FieldGroup, type ScreenerType } from '@tidebell/shared';
import { readSeries, type Catalogue } from '../../conditions/series';

export const GROUPS_OF: Record<ScreenerType, readonly FieldGroup[]> = {
  indicator: FIELD_GROUPS.filter((group) => group !== 'fundamental'),
  financial: ['fundamental'],
  custom: FIELD_GROUPS,
};

export function belongsIn(type: ScreenerType, { field }: Condition, catalogue: Catalogue): boolean {
  const group = readSeries(field, catalogue)?.field.group;
  return group ? GROUPS_OF[type].includes(group) : type === 'custom';
}
