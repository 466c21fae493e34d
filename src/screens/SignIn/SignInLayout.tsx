import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, Glyph, Row, Typography, useBottomClearance } from '../../components/ui';
import { changeLocale, getLocale } from '../../locales';
import { palette, radii, sizes, spacing } from '../../theme/tokens';
import { ShoreIllustration } from './ShoreIllustration';

interface SignInLayoutProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The picture gives up its height first, so the form stays in view above the keyboard. */
export function SignInLayout({ title, footer, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.picture, { minHeight: top + radii.sheet }]}>
        <View style={StyleSheet.absoluteFill}>
          <ShoreIllustration />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.panel}
        contentContainerStyle={styles.content}>
        <Row gap="md">
          <View style={styles.logo}>
            <Glyph name="sunny" size={26} color={palette.inverse} />
          </View>
          <Typography variant="title" color="navy" style={styles.appName}>
            {t('common.appName')}
          </Typography>
          <ActionButton
            isCompact
            variant="quiet"
            icon="globe-outline"
            label={t('signIn.switchLanguage')}
            onPress={() => changeLocale(getLocale() === 'ko' ? 'en' : 'ko')}
          />
        </Row>
        <Typography role="heading" variant="heading" color="navy">
          {title}
        </Typography>
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.card },
  picture: { flexBasis: 320, flexShrink: 100 },
  panel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  content: { gap: spacing.lg, padding: sizes.screenMargin, paddingTop: radii.sheet },
  logo: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: palette.brandFill,
  },
  appName: { flex: 1 },
  footer: { paddingHorizontal: sizes.screenMargin },
});
