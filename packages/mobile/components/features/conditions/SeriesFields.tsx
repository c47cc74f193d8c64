import type { ConditionField } from '@tidebell/shared';
import { themedStyles } from '../../../theme';
import { Column, Row } from '../../ui';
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
  const styles = useStyles();
  const params = value && (
    <ParamFields defs={value.defs} value={value.params} onChange={(typed) => onChange({ ...value, params: typed })} />
  );
  const fitsBeside = value?.defs.length === 1;

  return (
    <>
      <Row align="flex-start">
        <Column fill>
          <CatalogueSelect
            label={label}
            text={value && seriesName(value)}
            entries={offered}
            chosenId={value?.field.id}
            onPick={(id) => onChange(readSeries(id, catalogue))}
          />
        </Column>
        {fitsBeside && <Column style={styles.beside}>{params}</Column>}
      </Row>
      {!fitsBeside && params}
    </>
  );
}

const useStyles = themedStyles(() => ({ beside: { width: 104 } }));
