import type { Diagnosis } from '@tidebell/shared';
import Layers from 'lucide-react-native/icons/layers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconTile, Row, Text } from '../../../ui';
import { TitledCard } from '../TitledCard';

const SIDES = [
  { side: 'reasonsFor', icon: Plus, tone: 'rise' },
  { side: 'reasonsAgainst', icon: Minus, tone: 'fall' },
] as const;

export function Reasons({ diagnosis, onOpenFactors }: { diagnosis: Diagnosis; onOpenFactors(): void }) {
  const { t } = useTranslation('diagnosis');
  return (
    <TitledCard title={t('reasons.title')} icon={Layers}>
      {SIDES.map(({ side, icon, tone }) => (
        <Column key={side} gap="sm">
          <Text size={13} weight={700} tone={tone}>
            {t(`reasons.${side}`)}
          </Text>
          {diagnosis[side].map(({ factorId, text }) => (
            <Row key={factorId}>
              <IconTile icon={icon} tone={tone} size={26} />
              <Column fill>
                <Text size={13}>{text}</Text>
              </Column>
            </Row>
          ))}
          {diagnosis[side].length === 0 && (
            <Text size={13} tone="secondary">
              {t('reasons.none')}
            </Text>
          )}
        </Column>
      ))}
      <Text size={11} tone="secondary">
        {t('reasons.learned')}
      </Text>
      <Button compact variant="tonal" label={t('reasons.all')} onPress={onOpenFactors} />
    </TitledCard>
  );
}
