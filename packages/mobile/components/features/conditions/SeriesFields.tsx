import type { ConditionField } from '@tidebell/shared';
import { CatalogueSelect } from './CatalogueSelect';
import { ParamFields } from './ParamFields';
import { readSeries, seriesName, type Catalogue, type Series } from './series';

interface SeriesFieldsProps {
  label: string;
  catalogue: Catalogue;
  offered: ConditionField[];
  value: Series | undefined;
  onChange(series: Series | undefined): void;
}

export function SeriesFields({ label, catalogue, offered, value, onChange }: SeriesFieldsProps) {
  return (
    <>
      <CatalogueSelect
        label={label}
        text={value && seriesName(value)}
        entries={offered}
        chosenId={value?.field.id}
        onPick={(id) => onChange(readSeries(id, catalogue))}
      />
      {value && (
        <ParamFields defs={value.defs} value={value.params} onChange={(params) => onChange({ ...value, params })} />
      )}
    </>
  );
}
