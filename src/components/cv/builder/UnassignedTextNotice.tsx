import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { COLORS } from '@/constants/colors';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { removeItem } from '@/domain/cv/cvPath';
import {
  type AssignmentTarget,
  assignText,
  listAssignmentTargets,
} from '@/domain/cv/unassignedText';
import { waitForDoubleTapInterval } from '@/domain/doubleTap';
import { formatCount } from '@/domain/formatting';
import type { CvTextItem } from '@/generated';

import { UndoBanner } from './UndoBanner';

function AssignmentOptions({ item }: { item: CvTextItem }): ReactElement {
  const editor = useCvEditor();

  function assignItem({ path, label }: AssignmentTarget): Promise<void> {
    editor.editWithUndo(`Added to ${label}.`, [path, 'unassignedText'], (cv) =>
      assignText(cv, item, path),
    );
    return waitForDoubleTapInterval();
  }

  function discardItem(): Promise<void> {
    editor.editWithUndo('Text discarded.', ['unassignedText'], (cv) =>
      removeItem(cv, 'unassignedText', item.id),
    );
    return waitForDoubleTapInterval();
  }

  return (
    <>
      <Card variant="selected">
        <AppText selectable>{item.text}</AppText>
      </Card>
      <ListRow icon="trash-outline" title="Discard" isDestructive onPress={discardItem} />
      {listAssignmentTargets(editor.getCv().content).map((target) => (
        <ListRow
          key={target.path}
          icon="add"
          iconColor={COLORS.cv}
          title={target.label}
          subtitle={target.description}
          onPress={() => assignItem(target)}
        />
      ))}
    </>
  );
}

/** Offers the imported text that fitted no section, one piece at a time. */
export function UnassignedTextNotice(): ReactElement | null {
  const items = useCvSelector(({ cv }) => cv.unassignedText);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [item] = items;
  if (!item) return null;

  return (
    <>
      <Banner
        tone="warning"
        message={`${formatCount(items.length, 'piece')} of imported text to place.`}
        action={{ label: 'Place', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet title="Where does this go?" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <UndoBanner />
        <AssignmentOptions item={item} />
      </Sheet>
    </>
  );
}
