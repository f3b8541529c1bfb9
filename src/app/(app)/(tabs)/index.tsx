import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/account/Avatar';
import { PracticeTiles } from '@/components/billing/PracticeTiles';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { Touchable } from '@/components/ui/Touchable';
import { formatCareerTarget } from '@/domain/account/profile';
import { useProfile } from '@/queries/account/profile';

export default function HomeScreen(): ReactElement {
  const profile = useProfile();

  return (
    <Screen
      isTab
      header={
        <TabHeader title={`Hello, ${profile.displayName}`} subtitle={formatCareerTarget(profile)}>
          <Touchable aria-label="Settings" onPress={() => router.navigate('/settings')}>
            <Avatar name={profile.displayName} size={44} />
          </Touchable>
        </TabHeader>
      }
    >
      <PracticeTiles />
    </Screen>
  );
}
