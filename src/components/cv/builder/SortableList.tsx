import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';

import { Icon } from '@/components/ui/Icon';
import { LIST_CONTENT_STYLE } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import type { CvPath } from '@/domain/cv/cvPath';
import { useCvList } from '@/hooks/cv/useCvList';
import { playHaptic } from '@/services/haptics';

/** Screen readers announce the handle with `itemName`. */
export type DragHandleRenderer = (itemName: string) => ReactElement;

type SortableListProps = {
  listPath: CvPath;
  header: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  renderItem(itemId: string, renderDragHandle: DragHandleRenderer): ReactElement;
};

type DragHandleProps = {
  itemName: string;
  index: number;
  itemCount: number;
  onDrag(): void;
  onMove(toIndex: number): void;
};

// The list's pan gesture competes with scrolling, and the first to activate takes the touch.
const IDLE_ACTIVATION_DISTANCE = 20;
const DRAGGING_ACTIVATION_DISTANCE = 1;

function DragHandle({ itemName, index, itemCount, onDrag, onMove }: DragHandleProps): ReactElement {
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];

  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${itemName}, position ${index + 1} of ${itemCount}`}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
      }
      onPressIn={onDrag}
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" size={24} color={COLORS.textSecondary} />
    </Pressable>
  );
}

/** The scrolling content of a step whose items are reordered by dragging. */
export function SortableList({
  listPath,
  header,
  footer,
  emptyState,
  renderItem,
}: SortableListProps): ReactElement {
  const { itemIds, move } = useCvList(listPath);
  const [isDragging, setIsDragging] = useState(false);

  function handleDragBegin(): void {
    setIsDragging(true);
    playHaptic('selection');
  }

  function handleDragEnd({ from, to }: DragEndParams<string>): void {
    setIsDragging(false);
    // Both indexes are -1 when the list changes while the dropped row settles.
    if (from !== to) move(from, to);
  }

  function renderRow({ item: itemId, drag, isActive }: RenderItemParams<string>): ReactElement {
    const index = itemIds.indexOf(itemId);
    const renderDragHandle: DragHandleRenderer = (itemName) => (
      <DragHandle
        itemName={itemName}
        index={index}
        itemCount={itemIds.length}
        onDrag={drag}
        onMove={(toIndex) => move(index, toIndex)}
      />
    );
    return (
      <View style={[styles.row, isActive && styles.activeRow]}>
        {renderItem(itemId, renderDragHandle)}
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={itemIds}
      keyExtractor={(itemId) => itemId}
      renderItem={renderRow}
      onDragBegin={handleDragBegin}
      onDragEnd={handleDragEnd}
      activationDistance={isDragging ? DRAGGING_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      containerStyle={styles.container}
      contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The drag animation measures rows, so their spacing must be inside them.
  content: { gap: 0 },
  header: { marginBottom: SPACING.md },
  row: { paddingBottom: SPACING.sm },
  activeRow: { opacity: 0.85, transform: [{ scale: 1.02 }] },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
