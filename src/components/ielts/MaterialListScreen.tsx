import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { COLORS } from '@/constants/colors';
import {
  type AttemptSummary,
  type IeltsModule,
  isScored,
  MODULE_LABELS,
  type NewAttempt,
} from '@/domain/ielts/attempt';
import {
  type LaunchAttempt,
  openAttempt,
  useAttemptLauncher,
} from '@/hooks/ielts/useAttemptLauncher';
import { useAttemptSummaries } from '@/queries/ielts/attempts';

import { AttemptRow } from './AttemptRow';
import { type Material, MaterialRow } from './MaterialRow';

type MaterialListScreenProps<Item extends Material> = {
  module: IeltsModule;
  sections: { title?: string; materials: Item[] }[];
  buildAttempt(material: Item): NewAttempt;
  /** Runs before a new attempt is created; false cancels it. */
  ensureCanStart?: () => Promise<boolean>;
  /** A row above the materials that starts an attempt of another kind. */
  renderFirstRow?: (launchAttempt: LaunchAttempt) => ReactNode;
  /** Shown above the list. */
  children: ReactNode;
};

export function MaterialListScreen<Item extends Material>({
  module,
  sections,
  buildAttempt,
  ensureCanStart,
  renderFirstRow,
  children,
}: MaterialListScreenProps<Item>): ReactElement {
  const query = useAttemptSummaries();
  const { isLaunching, launchAttempt } = useAttemptLauncher(ensureCanStart);
  const [completedMaterial, setCompletedMaterial] = useState<Item | null>(null);
  const closeSheet = (): void => setCompletedMaterial(null);

  const listAttempts = ({ id }: Material): AttemptSummary[] =>
    query.data?.filter((attempt) => attempt.module === module && attempt.materialId === id) ?? [];

  async function startMaterial(material: Item): Promise<void> {
    closeSheet();
    await launchAttempt(buildAttempt(material));
  }

  async function openMaterial(material: Item): Promise<void> {
    // The second tap of a double tap in a sheet lands on the row that the sheet covered.
    if (isLaunching) return;
    const attempts = listAttempts(material);
    const unfinishedAttempt = attempts.find((attempt) => !isScored(attempt));
    if (unfinishedAttempt) openAttempt(unfinishedAttempt);
    else if (attempts.length > 0) setCompletedMaterial(material);
    else await startMaterial(material);
  }

  const materials = sections.flatMap((section) => section.materials);
  const completedCount = materials.filter((material) =>
    listAttempts(material).some(isScored),
  ).length;
  const header = (
    <ScreenHeader title={MODULE_LABELS[module]}>
      {isLaunching && <ActivityIndicator color={COLORS.ielts} aria-label="Opening" />}
      {query.data && !isLaunching && (
        <Chip label={`${completedCount} of ${materials.length} done`} />
      )}
    </ScreenHeader>
  );
  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeletonHeights={[48, 62, 62, 62, 62]} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {children}
      {renderFirstRow?.(launchAttempt)}
      {sections.map((section, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {!!section.title && <SectionHeader title={section.title} />}
          {section.materials.map((material) => (
            <MaterialRow
              key={material.id}
              module={module}
              material={material}
              attempts={listAttempts(material)}
              onPress={() => openMaterial(material)}
            />
          ))}
        </Fragment>
      ))}
      {completedMaterial && (
        <Sheet isOpen title={completedMaterial.title} onClose={closeSheet}>
          {listAttempts(completedMaterial).map((attempt) => (
            <AttemptRow key={attempt.id} attempt={attempt} onOpen={closeSheet} />
          ))}
          <Button
            label="Retake"
            trailingIcon="repeat"
            onPress={() => startMaterial(completedMaterial)}
          />
          <AppText variant="secondary" isCentered>
            A retake is good practice, but it does not change your estimated band.
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
