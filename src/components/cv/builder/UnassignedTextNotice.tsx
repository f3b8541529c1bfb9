import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { removeItem } from '@/domain/cv/cvPath';
import {
  type AssignmentTarget,
  assignText,
  listAssignmentTargets,
  splitHeading,
} from '@/domain/cv/unassignedText';
import { waitForDoubleTapInterval } from '@/domain/doubleTap';
import { formatCount } from '@/domain/formatting';
import type { CvTextItem } from '@/generated';

import { UndoBanner } from './UndoBanner';

const COLLAPSED_LINE_COUNT = 3;

type ItemsProps = { items: CvTextItem[] };

/** A long section starts collapsed, so that the choices below it stay in view. */
function TextCard({ item, position }: { item: CvTextItem; position: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { heading, lines } = splitHeading(item);
  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenCount = lines.length - visibleLines.length;

  return (
    <Card variant="selected">
      <AppText variant="overline" color={COLORS.textSecondary}>
        {position}
      </AppText>
      {heading && <AppText variant="row">{heading}</AppText>}
      <AppText selectable>{visibleLines.join('\n')}</AppText>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more line')}`}
          variant="plain"
          isSmall
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

function AssignmentOptions({ items }: ItemsProps): ReactElement | null {
  const editor = useCvEditor();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // The choices move with each piece, so the second tap of a double tap can land on another one.
  const isLockedRef = useRef(false);
  const index = selectedIndex < items.length ? selectedIndex : 0;
  const item = items[index];
  if (!item) return null;

  const assignItem = async ({ path, label }: AssignmentTarget): Promise<void> => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    editor.editWithUndo(`Added to ${label}.`, [path, 'unassignedText'], (cv) =>
      assignText(cv, item, path),
    );
    await waitForDoubleTapInterval();
    isLockedRef.current = false;
  };

  const discardItem = (): Promise<void> => {
    editor.editWithUndo('Text discarded.', ['unassignedText'], (cv) =>
      removeItem(cv, 'unassignedText', item.id),
    );
    return waitForDoubleTapInterval();
  };

  const discardAllItems = (): void => {
    editor.editWithUndo(
      `${formatCount(items.length, 'piece')} discarded.`,
      ['unassignedText'],
      (cv) => ({ ...cv, unassignedText: [] }),
    );
  };

  const hasSeveralItems = items.length > 1;
  return (
    <>
      <Row gap="sm" isWrapping>
        {hasSeveralItems && (
          <Button
            label="Skip"
            variant="secondary"
            isSmall
            onPress={() => setSelectedIndex((index + 1) % items.length)}
            style={styles.button}
          />
        )}
        <Button
          label="Discard"
          variant="secondary"
          isSmall
          onPress={discardItem}
          style={styles.button}
        />
        {hasSeveralItems && (
          <Button
            label="Discard all"
            variant="danger"
            isSmall
            onPress={discardAllItems}
            style={styles.button}
          />
        )}
      </Row>
      {/* Below the buttons, so that they do not move between repeated taps. */}
      <UndoBanner />
      <TextCard key={item.id} item={item} position={`${index + 1} of ${items.length}`} />
      {listAssignmentTargets(editor.getCv().content, item).map((target) => (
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

function AssignmentBanner({ items }: ItemsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Banner
        tone="warning"
        message={`${formatCount(items.length, 'piece')} of imported text to place.`}
        action={{ label: 'Place', onPress: () => setIsSheetOpen(true) }}
      />
      <Sheet title="Where does this go?" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <AssignmentOptions items={items} />
      </Sheet>
    </>
  );
}

/** Offers the imported text that fitted no section, one piece at a time. */
export function UnassignedTextNotice(): ReactElement | null {
  const items = useCvSelector(({ cv }) => cv.unassignedText);
  return items.length > 0 ? <AssignmentBanner items={items} /> : null;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.md } });
