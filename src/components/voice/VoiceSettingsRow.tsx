import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';

export function VoiceSettingsRow(): ReactElement {
  return (
    <ListRow
      icon="mic-outline"
      title="Voice and recordings"
      subtitle="Hands-free and stored audio"
      onPress={() => router.navigate('/settings/voice')}
    />
  );
}
