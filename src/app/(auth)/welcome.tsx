import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LegalLinks } from '@/components/account/LegalLinks';
import { OAuthButtons } from '@/components/account/OAuthButtons';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import type { SignOutReason } from '@/hooks/account/AuthController';
import { useAuthState } from '@/hooks/account/useAuth';

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  expired: 'Please sign in again. Your work is still on this phone.',
  deleted: 'Your account and all of its data have been deleted.',
};

export default function WelcomeScreen(): ReactElement {
  const authState = useAuthState();
  const signOutReason = authState.status === 'signed_out' ? authState.reason : undefined;

  return (
    <Screen glowCenterY={0.24}>
      <Column gap="none" align="center" justify="center" style={styles.hero}>
        <Logo size={80} />
        <AppText variant="title" isCentered style={styles.lead}>
          Walk in with
        </AppText>
        <AppText role="heading" color={COLORS.brand} maxFontSizeMultiplier={1} style={styles.name}>
          aplomb
        </AppText>
        <AppText color={COLORS.textSecondary} isCentered>
          Rehearse interviews out loud, raise your IELTS band and sharpen your CV.
        </AppText>
      </Column>
      {signOutReason && <Banner message={SIGN_OUT_MESSAGES[signOutReason]} />}
      <OAuthButtons />
      <Button
        label="Continue with email"
        icon="mail-outline"
        onPress={() => router.navigate('/sign-in/email')}
      />
      <LegalLinks note="Your practice and CVs are stored on your phone." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, padding: SPACING.lg },
  lead: { marginTop: SPACING.xl, fontFamily: FONTS.display },
  name: { fontFamily: FONTS.displayExtraBold, fontSize: 58, lineHeight: 80, letterSpacing: -1.5 },
});
