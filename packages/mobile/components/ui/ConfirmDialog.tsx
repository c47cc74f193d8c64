import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useQuestion } from '../../store/confirm';
import { themedStyles } from '../../theme';
import { Button } from './Button';
import { Column } from './Flex';
import { Layer } from './Layer';
import { Text } from './Text';

export function ConfirmDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useQuestion((state) => state.open);
  if (!question) return null;

  const decline = () => question.answer(false);
  return (
    <Layer label={question.title} onClose={decline}>
      <View style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={decline} style={StyleSheet.absoluteFill} />
        <Column gap="xl" onAccessibilityEscape={decline} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <Text size={18} weight={700} role="heading">
              {question.title}
            </Text>
            {question.message ? <Text tone="secondary">{question.message}</Text> : null}
          </ScrollView>
          <Column gap="sm">
            <Button
              label={question.confirmLabel}
              variant={question.destructive ? 'danger' : 'filled'}
              onPress={() => question.answer(true)}
            />
            <Button label={question.cancelLabel ?? t('cancel')} variant="outline" onPress={decline} />
          </Column>
        </Column>
      </View>
    </Layer>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl, backgroundColor: colors.scrim },
  words: { gap: space.sm },
  dialog: {
    maxHeight: '90%',
    width: '100%',
    maxWidth: 360,
    padding: space.xxl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
