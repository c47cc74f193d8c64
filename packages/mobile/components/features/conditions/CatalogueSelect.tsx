import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { searchCatalogue } from '../../../lib/search-catalogue';
import { themedStyles, useTheme } from '../../../theme';
import { Chip, ChipRow, Divider, EmptyState, MenuRow, Pill, Row, SearchInput, SelectButton, Sheet } from '../../ui';

/** How much of the chips before the chosen one stays in view. */
const CHIP_LEAD = 120;

interface CatalogueEntry {
  id: string;
  name: string;
  hint?: string;
  /** In lower case. */
  keywords: string;
  groupName: string;
  premium: boolean;
}

interface EntriesProps {
  entries: CatalogueEntry[];
  chosenId: string | undefined;
  onPick(id: string): void;
}

function Entries({ entries, chosenId, onPick }: EntriesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const groups = [...new Set(entries.map((entry) => entry.groupName))];
  const [text, setText] = useState('');
  const [group, setGroup] = useState(entries.find(({ id }) => id === chosenId)?.groupName ?? groups[0]);
  const searching = text.trim() !== '';
  const chips = useRef<ScrollView>(null);
  const revealChip = ({ nativeEvent }: LayoutChangeEvent) =>
    chips.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - CHIP_LEAD), animated: false });

  return (
    <>
      <SearchInput label={t('search')} value={text} onChangeText={setText} />
      {!searching && groups.length > 1 && (
        <ChipRow ref={chips}>
          {groups.map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === group}
              onPress={() => setGroup(name)}
              onLayout={name === group ? revealChip : undefined}
            />
          ))}
        </ChipRow>
      )}
      <FlatList
        key={searching ? '' : group}
        data={searching ? searchCatalogue(entries, text) : entries.filter((entry) => entry.groupName === group)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        style={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon={SearchX} tone="neutral" title={t('find.nothing', { text })} />}
        renderItem={({ item }) => (
          <MenuRow
            role="radio"
            aria-label={item.name}
            aria-checked={item.id === chosenId}
            title={item.name}
            hint={item.hint ?? (searching ? item.groupName : undefined)}
            onPress={() => onPick(item.id)}
            trailing={
              <Row>
                {item.premium && <Pill tone="amber" icon={Crown} label={t('premium')} />}
                {item.id === chosenId && <Check size={20} color={colors.accent.text} />}
              </Row>
            }
          />
        )}
      />
    </>
  );
}

interface CatalogueSelectProps extends EntriesProps {
  label: string;
  text: string | undefined;
  error?: string;
}

/** Chooses among hundreds of entries, by group or by search. */
export function CatalogueSelect({ label, text, error, onPick, ...list }: CatalogueSelectProps) {
  const [open, setOpen] = useState(false);

  function pick(id: string): void {
    setOpen(false);
    onPick(id);
  }

  return (
    <>
      <SelectButton label={label} text={text} error={error} onPress={() => setOpen(true)} />
      <Sheet tall scroll={false} title={label} visible={open} onClose={() => setOpen(false)}>
        <Entries {...list} onPick={pick} />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ list: { flex: 1, marginHorizontal: -space.gutter } }));
