import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { Column, IconButton, Sheet, Text } from '../ui';

interface GlossaryButtonProps {
  title: string;
  entries: { term: string; meaning: string }[];
}

/** A header's button that opens what a screen's terms mean. */
export function GlossaryButton({ title, entries }: GlossaryButtonProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={CircleQuestionMark} label={title} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        {entries.map(({ term, meaning }) => (
          <Column key={term}>
            <Text weight={700}>{term}</Text>
            <Text size={13} tone="secondary">
              {meaning}
            </Text>
          </Column>
        ))}
      </Sheet>
    </>
  );
}
