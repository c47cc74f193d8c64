import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Sheet, Text } from '../../ui';

const TERMS = ['score', 'trend', 'lean', 'winRate', 'baselines', 'median', 'drawdown', 'correlation'] as const;

export function GlossaryButton() {
  const { t } = useTranslation('diagnosis');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={CircleQuestionMark} label={t('glossary.title')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('glossary.title')} onClose={() => setOpen(false)}>
        {TERMS.map((term) => (
          <Column key={term}>
            <Text weight={700}>{t(`glossary.${term}.term`)}</Text>
            <Text size={13} tone="secondary">
              {t(`glossary.${term}.meaning`)}
            </Text>
          </Column>
        ))}
      </Sheet>
    </>
  );
}
