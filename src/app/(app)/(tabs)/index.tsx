import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/account/Avatar';
import { HomeContent } from '@/components/progress/HomeContent';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { Touchable } from '@/components/ui/Touchable';
import { formatCareerTarget } from '@/domain/account/profile';
import { useProfile } from '@/queries/account/profile';
import { usePracticeOverview } from '@/queries/progress/progress';

export default function HomeScreen(): ReactElement {
  const profile = useProfile();
  const overviewQuery = usePracticeOverview();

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
      {overviewQuery.data ? (
        <HomeContent overview={overviewQuery.data} />
      ) : (
        <QueryFallback query={overviewQuery} skeletonHeights={[200, 116, 62, 62]} />
      )}
    </Screen>
  );
}
