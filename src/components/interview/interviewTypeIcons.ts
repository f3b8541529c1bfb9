import type { IconName } from '@/components/ui/Icon';
import type { InterviewType } from '@/generated';

export const INTERVIEW_TYPE_ICONS: Record<InterviewType, IconName> = {
  hr: 'people-outline',
  behavioral: 'chatbubbles-outline',
  technical: 'construct-outline',
  system_design: 'git-network-outline',
};
