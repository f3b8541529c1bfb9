import type { ReactElement } from 'react';

import { MaterialListScreen } from '@/components/ielts/MaterialListScreen';
import { AppText } from '@/components/ui/AppText';
import { COLORS } from '@/constants/colors';
import { LISTENING_SETS } from '@/content/ielts/listening';
import { formatCount } from '@/domain/formatting';
import { buildSetAttempt } from '@/domain/ielts/comprehension/setAttempt';
import { useIeltsTrack } from '@/hooks/ielts/useIeltsTrack';

const PART_TITLES = ['Conversations', 'Everyday talks', 'Study discussions', 'Lectures'];

const SECTIONS = PART_TITLES.map((partTitle, partIndex) => ({
  title: `Part ${partIndex + 1}: ${partTitle}`,
  materials: LISTENING_SETS.filter((set) => set.part === partIndex + 1).map(
    ({ id, title, speakers }) => ({
      id,
      title,
      subtitle: formatCount(speakers.length, 'speaker'),
    }),
  ),
}));

export default function ListeningListScreen(): ReactElement {
  const track = useIeltsTrack();
  return (
    <MaterialListScreen
      module="listening"
      sections={SECTIONS}
      buildAttempt={(material) => buildSetAttempt(material, 'listening', track)}
    >
      <AppText color={COLORS.textSecondary}>
        One recording and ten questions. Always free, and each recording stays on your phone once
        you open it.
      </AppText>
    </MaterialListScreen>
  );
}
