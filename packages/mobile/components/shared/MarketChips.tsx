import type { Market } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../ui';

export type MarketFilter = Market | 'all';

interface MarketChipsProps {
  markets: readonly Market[];
  value: MarketFilter;
  onChange(value: MarketFilter): void;
}

/** Narrows a list to one market. */
export function MarketChips({ markets, value, onChange }: MarketChipsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup">
      {(['all', ...markets] as const).map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`marketFilter.${option}`)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
