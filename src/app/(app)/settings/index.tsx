import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutRow } from '@/components/account/SignOutRow';
import { PlanCard } from '@/components/billing/PlanCard';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { VoiceSettingsRow } from '@/components/voice/VoiceSettingsRow';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ProfileCard />
      <PlanCard />
      <Column gap="sm">
        <VoiceSettingsRow />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          subtitle="What leaves your phone, and why"
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="reader-outline"
          title="Terms"
          subtitle="What you can expect from us"
          onPress={() => router.navigate('/terms')}
        />
        <SignOutRow />
        <DeleteAccountRow />
      </Column>
      <AppText variant="caption" isCentered>
        Aplomb {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
