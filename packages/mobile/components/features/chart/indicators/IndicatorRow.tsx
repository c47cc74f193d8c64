import type { IndicatorDef } from '@tidebell/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Crown from 'lucide-react-native/icons/crown';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles, useTheme } from '../../../../theme';
import { Column, Pill, Row, Text, Touchable } from '../../../ui';

interface IndicatorRowProps {
  def: IndicatorDef;
  checked: boolean;
  onPress(): void;
}

/** The children are icon buttons at its end. */
export function IndicatorRow({ def, checked, onPress, children }: PropsWithChildren<IndicatorRowProps>) {
  const { t } = useTranslation(['chart', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const Mark = checked ? CircleCheck : Circle;
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={def.name}
        accessibilityHint={def.reading}
        testID={`indicator-${def.id}`}
        feedback="dim"
        onPress={onPress}
        style={styles.choice}
      >
        <Mark size={22} color={checked ? colors.accent.text : colors.neutral.mark} />
        <Column fill>
          <Row wrap gap="xs">
            <Text weight={700} tone={checked ? 'accent' : 'text'} style={styles.label}>
              {def.label}
            </Text>
            <Pill label={t(`pane.${def.pane}`)} />
            {def.premium && <Crown size={14} color={colors.amber.text} aria-label={t('common:premium')} />}
          </Row>
          {def.name !== def.label && <Text size={13}>{def.name}</Text>}
          <Text size={11} tone="secondary" numberOfLines={2}>
            {def.reading}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: { paddingLeft: space.gutter, paddingRight: space.sm },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  label: { marginRight: space.xs },
}));
