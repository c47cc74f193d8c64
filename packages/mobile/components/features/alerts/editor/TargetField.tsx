import type { SecurityDetail } from '@tidebell/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StockRow, SymbolPicker } from '../../../shared';
import { Field, IconButton, ListCard, MenuRow } from '../../../ui';

interface TargetFieldProps {
  symbol: string;
  security: SecurityDetail | undefined;
  error?: string;
  onChange(symbol: string): void;
}

export function TargetField({ symbol, security, error, onChange }: TargetFieldProps) {
  const { t } = useTranslation('alerts');
  const [picking, setPicking] = useState(false);
  const pick = () => setPicking(true);

  return (
    <Field hideLabel label={t('editor.target')} error={error}>
      <ListCard>
        {symbol ? (
          <StockRow
            security={security ?? { symbol, name: symbol }}
            onPress={pick}
            accessory={
              <IconButton variant="plain" icon={ChevronDown} label={t('editor.changeTarget')} onPress={pick} />
            }
          />
        ) : (
          <MenuRow icon={Search} title={t('editor.target')} hint={t('editor.targetHint')} onPress={pick} />
        )}
      </ListCard>
      <SymbolPicker
        visible={picking}
        filter={({ status }) => status !== 'delisted'}
        onClose={() => setPicking(false)}
        onPick={(picked) => onChange(picked.symbol)}
      />
    </Field>
  );
}
