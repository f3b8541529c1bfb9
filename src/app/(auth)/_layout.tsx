import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout(): ReactElement {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
