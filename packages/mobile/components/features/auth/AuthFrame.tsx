import { LinearGradient } from 'expo-linear-gradient';
import { useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Languages from 'lucide-react-native/icons/languages';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../../lib/navigation';
import { setPreferences, useLocale } from '../../../store/preferences';
import { brand, COLUMN_WIDTH, themedStyles, TOUCH_TARGET } from '../../../theme';
import { Waves } from '../../shared/Waves';
import { Column, Row, Text, Touchable } from '../../ui';
import { Brand } from './Brand';

/** Below this, the full brand would push sign-up and the guest's way in off the screen. */
const ROOMY_HEIGHT = 790;

interface AuthFrameProps {
  title: string;
  hint?: string;
}

/** The brand above a panel, around each of the sign-in forms. */
export function AuthFrame({ title, hint, children }: PropsWithChildren<AuthFrameProps>) {
  const { t } = useTranslation(['auth', 'common']);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const styles = useStyles(insets.top, insets.bottom);
  const navigation = useNavigation();
  const otherLocale = useLocale() === 'en' ? 'zh-Hant' : 'en';

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <StatusBar style="light" />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <LinearGradient colors={[brand.navy, brand.indigo]} style={styles.hero}>
          <Waves height={120} />
          <Row justify="space-between">
            {navigation.canGoBack() ? (
              <Touchable aria-label={t('common:back')} feedback="dim" onPress={goBack} style={styles.corner}>
                <ChevronLeft size={24} color={brand.white} />
              </Touchable>
            ) : (
              <View />
            )}
            <Touchable feedback="dim" onPress={() => setPreferences({ locale: otherLocale })} style={styles.corner}>
              <Languages size={16} color={brand.white} />
              <Text size={13} weight={600} tone="onFilled">
                {t('otherLanguage')}
              </Text>
            </Touchable>
          </Row>
          <Brand compact={height - insets.top - insets.bottom < ROOMY_HEIGHT} />
        </LinearGradient>
        <View style={styles.panel}>
          <Column gap="lg" style={styles.column}>
            <Column gap="xs">
              <Text size={22} weight={800} role="heading">
                {title}
              </Text>
              {hint ? (
                <Text size={13} tone="secondary">
                  {hint}
                </Text>
              ) : null}
            </Column>
            {children}
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const PANEL_RADIUS = 32;

const useStyles = themedStyles(({ colors, space }, top: number, bottom: number) => ({
  frame: { flex: 1, paddingTop: top, backgroundColor: brand.navy },
  column: { width: '100%', maxWidth: COLUMN_WIDTH - 2 * space.gutter, alignSelf: 'center' },
  content: { flexGrow: 1 },
  hero: { padding: space.sm, paddingBottom: PANEL_RADIUS + space.xxxl },
  corner: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  panel: {
    flexGrow: 1,
    marginTop: -PANEL_RADIUS,
    padding: space.xxl,
    paddingBottom: bottom + space.lg,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.page,
  },
}));
