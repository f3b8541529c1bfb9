import type { IconName } from '@/components/ui/Icon';
import type { IeltsModule } from '@/domain/ielts/attempt';

export const MODULE_ICONS: Record<IeltsModule, IconName> = {
  speaking: 'mic',
  writing: 'create',
  reading: 'book',
  listening: 'headset',
};
