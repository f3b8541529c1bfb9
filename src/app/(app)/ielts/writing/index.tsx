import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MaterialListScreen } from '@/components/ielts/MaterialListScreen';
import { CustomPromptRow } from '@/components/ielts/writing/CustomPromptRow';
import { AppText } from '@/components/ui/AppText';
import { buildChoices } from '@/components/ui/choice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WRITING_MATERIALS } from '@/content/ielts/writing';
import {
  buildWritingAttempt,
  describeTask,
  getTaskKind,
  TASK_LABELS,
} from '@/domain/ielts/writing/writingAttempt';
import { useQuotaGate } from '@/hooks/billing/useQuotaGate';
import { useIeltsTrack } from '@/hooks/ielts/useIeltsTrack';

const TASK_CHOICES = buildChoices(TASK_LABELS);

export default function WritingListScreen(): ReactElement {
  const params = useLocalSearchParams<{ taskKind?: string }>();
  const taskKind = getTaskKind({ taskKind: params.taskKind ?? 'task_1' });
  const track = useIeltsTrack();
  const { ensureQuota } = useQuotaGate('ieltsEvaluations');

  return (
    <MaterialListScreen
      module="writing"
      sections={[{ materials: WRITING_MATERIALS[track][taskKind] }]}
      buildAttempt={(material) => buildWritingAttempt(track, taskKind, material)}
      ensureCanStart={ensureQuota}
      renderFirstRow={(launchAttempt) =>
        taskKind === 'task_2' && <CustomPromptRow launchAttempt={launchAttempt} />
      }
    >
      <SegmentedControl
        label="Writing task"
        options={TASK_CHOICES}
        value={taskKind}
        onChange={(value) => router.setParams({ taskKind: value })}
      />
      <AppText variant="secondary" isCentered>
        {describeTask(track, taskKind)}
      </AppText>
    </MaterialListScreen>
  );
}
