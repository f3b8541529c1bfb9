import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MODULE_ICONS } from '@/components/ielts/moduleIcons';
import { ListRow } from '@/components/ui/ListRow';
import {
  type Activity,
  getActivityPath,
  getActivityScore,
  getActivitySubtitle,
  getActivityTitle,
} from '@/domain/progress/activity';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AREA_BADGES } from './areaBadges';

export function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const { icon, iconColor } = AREA_BADGES[activity.area];
  const isOnline = useIsOnline();

  return (
    <ListRow
      icon={activity.area === 'ielts' ? MODULE_ICONS[activity.kind] : icon}
      iconColor={iconColor}
      title={getActivityTitle(activity)}
      subtitle={getActivitySubtitle(activity, isOnline)}
      value={getActivityScore(activity)}
      onPress={() => router.navigate(getActivityPath(activity))}
    />
  );
}
