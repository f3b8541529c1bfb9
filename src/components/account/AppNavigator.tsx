import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';
import { useWritingQueue } from '@/hooks/ielts/writing/useWritingQueue';
import { useReportQueue } from '@/hooks/interview/useReportQueue';
import { useProfileQuery } from '@/queries/account/profile';
import { useBillingStatusRefresh } from '@/queries/billing/billingStatus';

/** The signed-in screens, which need a profile, and the work that runs behind all of them. */
export function AppNavigator(): ReactElement | null {
  const { data: profile, isPending } = useProfileQuery();
  useBillingStatusRefresh();
  useWritingQueue();
  useReportQueue();

  if (isPending) return null;
  if (!profile) return <Redirect href="/onboarding" />;

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
