import type { ReactElement } from 'react';

import { MaterialListScreen } from '@/components/ielts/MaterialListScreen';
import { AppText } from '@/components/ui/AppText';
import { COLORS } from '@/constants/colors';
import { READING_SETS } from '@/content/ielts/reading';
import { buildSetAttempt, READING_TIME_LIMIT_SEC } from '@/domain/ielts/comprehension/setAttempt';
import { useIeltsTrack } from '@/hooks/ielts/useIeltsTrack';

export default function ReadingListScreen(): ReactElement {
  const track = useIeltsTrack();
  const materials = READING_SETS.filter((set) => set.track === track).map(
    ({ id, title, topic }) => ({
      id,
      title,
      subtitle: topic,
    }),
  );

  return (
    <MaterialListScreen
      module="reading"
      sections={[{ materials }]}
      buildAttempt={(material) => buildSetAttempt(material, 'reading', track)}
    >
      <AppText color={COLORS.textSecondary}>
        One passage and ten questions in {READING_TIME_LIMIT_SEC / 60} minutes. Always free, and it
        works offline.
      </AppText>
    </MaterialListScreen>
  );
}
