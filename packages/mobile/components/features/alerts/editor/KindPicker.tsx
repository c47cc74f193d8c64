import type { AlertKind } from '@tidebell/shared';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useTranslation } from 'react-i18next';
import { LARGEST_TAB_SCALE, themedStyles, useTheme } from '../../../../theme';
import { Row, Text, Touchable } from '../../../ui';
import { RULE_LOOKS } from '../rule-looks';
import { isPriceKind } from '../rules';

/** One tile stands for both price kinds, whose direction is chosen below it. */
const TILES = ['priceAbove', 'changePct', 'indicatorReversal', 'condition'] as const;

export function KindPicker({ value, onChange }: { value: AlertKind; onChange(kind: AlertKind): void }) {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Row role="radiogroup" aria-label={t('editor.kind')} gap="xs" align="stretch">
      {TILES.map((kind) => {
        const chosen = isPriceKind(kind) ? isPriceKind(value) : kind === value;
        const Icon = isPriceKind(kind) ? Crosshair : RULE_LOOKS[kind].icon;
        const tone = chosen ? 'accent' : 'neutral';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={chosen}
            onPress={() => chosen || onChange(kind)}
            style={[styles.tile, chosen && styles.chosen]}
          >
            <Icon size={20} color={colors[tone].text} />
            <Text
              size={11}
              weight={600}
              tone={tone}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LARGEST_TAB_SCALE}
            >
              {t(`kind.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent.mark, backgroundColor: colors.accent.tint },
}));
