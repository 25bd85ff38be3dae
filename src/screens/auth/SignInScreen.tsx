import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, FocusedStatusBar, Icon, LogoMark, Notice, type IconName } from '../../components/ui';
import { useSignIn } from '../../hooks/session/useSignIn';
import { colors, gradients, radius, spacing } from '../../theme';

const GUTTER = 28;
const SHORT_WINDOW_HEIGHT = 700;

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'flash', text: 'Send and accept urgent jobs' },
  { icon: 'qr-code', text: 'Check in at the building' },
  { icon: 'receipt', text: 'Agree hours, materials and costs' },
];

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { signInWithGoogle, isPending, errorMessage, hasSessionExpired } = useSignIn();
  const hasNotice = errorMessage !== null || hasSessionExpired;
  const benefits = hasNotice && height < SHORT_WINDOW_HEIGHT ? [] : BENEFITS;
  // Starts the text below the gradient's first stop, on which white is not legible.
  const topPadding = Math.max(height * 0.47 - 200, insets.top + spacing.xl);

  return (
    <LinearGradient colors={gradients.signIn} locations={[0, 0.3, 1]} style={styles.screen}>
      <FocusedStatusBar style="light" />
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, { paddingTop: topPadding }]}>
        <LogoMark />
        <View style={styles.titles}>
          <AppText role="heading" variant="display" color="inverse">
            Portone
          </AppText>
          <AppText variant="title" color="inverse" style={styles.tagline}>
            The right supplier at the door, fast.
          </AppText>
        </View>
        <View style={styles.benefits}>
          {benefits.map(({ icon, text }) => (
            <View key={icon} style={styles.benefit}>
              <Icon name={icon} color="inverse" />
              <AppText color="inverse" style={styles.benefitText}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.xl }]}>
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        {hasSessionExpired && !errorMessage && (
          <Notice tone="info" message="Your session has ended. Sign in again to continue." />
        )}
        <Button
          variant="inverse"
          icon="logo-google"
          label="Continue with Google"
          loading={isPending}
          onPress={signInWithGoogle}
        />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round, backgroundColor: colors.highlight },
  largeCircle: { width: 260, top: -40, right: -80 },
  smallCircle: { width: 120, top: 90, left: -30 },
  content: { gap: GUTTER, paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  titles: { gap: spacing.xs },
  tagline: { fontWeight: '400' },
  benefits: { gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  actions: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
});
