import type { Condition, FieldGroup, Interval } from '@tidebell/shared';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../store/preferences';
import { themedStyles } from '../../../theme';
import { QueryView } from '../../shared';
import { Button, Column, IconButton, ListCard, Pill, Row, Skeleton, Text, Touchable } from '../../ui';
import { draftOf, emptyDraft, type ConditionDraft } from './condition-draft';
import { ConditionSheet } from './ConditionSheet';
import type { Catalogue } from './series';
import { useCatalogue } from './useCatalogue';
import { useConditionText } from './useConditionText';

interface ConditionRowProps {
  condition: Condition;
  catalogue: Catalogue;
  onEdit(): void;
  onRemove(): void;
}

function ConditionRow({ condition, catalogue, onEdit, onRemove }: ConditionRowProps) {
  const { t } = useTranslation('conditions');
  const styles = useStyles();
  const { phrase, period } = useConditionText(condition, catalogue);
  return (
    <Row gap="none" testID="condition">
      <Touchable onPress={onEdit} accessibilityHint={t('edit')} style={styles.row}>
        <Text weight={600} numberOfLines={3} style={styles.phrase}>
          {phrase}
        </Text>
        {period ? <Pill tone="accent" label={period} /> : null}
      </Touchable>
      <IconButton variant="plain" icon={X} label={t('remove', { phrase })} onPress={onRemove} />
    </Row>
  );
}

interface ConditionsEditorProps {
  value: Condition[];
  /** Gets only complete and valid conditions. */
  onChange(conditions: Condition[]): void;
  max: number;
  /** The fields to offer. By default, all of them. */
  groups?: readonly FieldGroup[];
  /** Also offers a typed formula. */
  formulas?: boolean;
  /** The period of a first condition. */
  interval?: Interval;
  error?: string;
}

function Conditions({
  value,
  onChange,
  max,
  groups,
  formulas = false,
  interval = 'day',
  error,
  catalogue,
}: ConditionsEditorProps & { catalogue: Catalogue }) {
  const { t } = useTranslation('conditions');
  const locale = useLocale();
  const [editing, setEditing] = useState<{ index: number; draft: ConditionDraft }>();
  const full = value.length >= max;
  const remark = full ? t('full', { max }) : value.length > 1 && t('allMustHold');

  return (
    <Column gap="sm">
      {value.length > 0 && (
        <ListCard>
          {value.map((condition, index) => (
            <ConditionRow
              key={index}
              condition={condition}
              catalogue={catalogue}
              onEdit={() => setEditing({ index, draft: draftOf(condition, catalogue, locale) })}
              onRemove={() => onChange(value.filter((_, other) => other !== index))}
            />
          ))}
        </ListCard>
      )}
      {error || remark ? (
        <Text size={13} tone={error ? 'red' : 'secondary'} role={error ? 'alert' : undefined}>
          {error || remark}
        </Text>
      ) : null}
      {!full && (
        <Button
          compact
          variant="tonal"
          icon={Plus}
          label={t('add')}
          onPress={() => setEditing({ index: value.length, draft: emptyDraft(value.at(-1)?.interval ?? interval) })}
        />
      )}
      {editing && (
        <ConditionSheet
          title={t(editing.index < value.length ? 'edit' : 'add')}
          initial={editing.draft}
          catalogue={catalogue}
          offered={catalogue.fields.filter((field) => groups?.includes(field.group) ?? true)}
          formulas={formulas}
          onClose={() => setEditing(undefined)}
          onDone={(condition) => {
            setEditing(undefined);
            onChange([...value.slice(0, editing.index), condition, ...value.slice(editing.index + 1)]);
          }}
        />
      )}
    </Column>
  );
}

/** A list of conditions that must all hold, for an alert or a screen. */
export function ConditionsEditor(props: ConditionsEditorProps) {
  return (
    <QueryView query={useCatalogue()} skeleton={<Skeleton height={56} />}>
      {(catalogue) => <Conditions {...props} catalogue={catalogue} />}
    </QueryView>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
  phrase: { flex: 1 },
}));
