import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Slash from 'lucide-react-native/icons/slash';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../../../theme';
import { Chip, Column, IconButton, Row, Text } from '../../../ui';
import type { DrawingEditor } from './useDrawingEditor';

const TOOLS = [
  { tool: 'horizontal', icon: Minus },
  { tool: 'trend', icon: Slash },
] as const;

/** Takes the indicator bar's place while a line is drawn or edited. */
export function DrawingBar({ editor: { step, setStep, remove } }: { editor: DrawingEditor }) {
  const { t } = useTranslation(['chart', 'common']);
  const styles = useStyles();
  if (!step) return null;
  const task = step.is === 'placing' ? (step.first ? 'second' : step.tool) : 'editing';

  return (
    <Row fill gap="none" style={styles.bar}>
      {step.is === 'choosing' ? (
        <Row fill>
          {TOOLS.map(({ tool, icon }) => (
            <Chip key={tool} icon={icon} label={t(`draw.${tool}`)} onPress={() => setStep({ is: 'placing', tool })} />
          ))}
        </Row>
      ) : (
        <Column fill>
          <Text size={13} weight={600} tone="accent" aria-live="polite">
            {t(`draw.hint.${task}`)}
          </Text>
        </Column>
      )}
      {step.is === 'editing' && (
        <IconButton variant="plain" tone="red" icon={Trash} label={t('draw.delete')} onPress={() => remove(step.id)} />
      )}
      <IconButton variant="plain" tone="accent" icon={Check} label={t('common:done')} onPress={() => setStep(null)} />
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({ bar: { paddingLeft: space.md } }));
