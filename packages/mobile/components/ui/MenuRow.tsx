import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme, type Tone } from '../../theme';
import { Column, Row } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  value?: string;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function MenuRow({ title, hint, icon, tone, value, trailing, destructive, style, ...props }: MenuRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const chevron = props.onPress && !destructive && <ChevronRight size={18} color={colors.secondary} />;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={destructive ? 'red' : tone} />}
      <Column fill>
        <Row wrap gap="none" justify="space-between" style={styles.line}>
          <Text weight={600} tone={destructive ? 'red' : 'text'} style={styles.words}>
            {title}
          </Text>
          {value ? (
            <Text size={13} tone="secondary" style={styles.words}>
              {value}
            </Text>
          ) : null}
        </Row>
        {hint ? (
          <Text size={13} tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  line: { columnGap: space.md },
  words: { flexShrink: 1 },
}));
