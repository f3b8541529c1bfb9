import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { showToast } from '@/stores/toastStore';

export async function openSystemSettings(): Promise<void> {
  try {
    await Linking.openSettings();
  } catch {
    showToast({ message: "Open your phone's settings and allow Aplomb to use the microphone." });
  }
}

type MicrophoneRefusedBannerProps = { message?: string };

export function MicrophoneRefusedBanner({
  message = "Microphone access is off, so you'll type your answers.",
}: MicrophoneRefusedBannerProps): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="mic-off-outline"
      message={message}
      action={{ label: 'Open settings', onPress: openSystemSettings }}
    />
  );
}
