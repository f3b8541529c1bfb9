import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { Icon } from '@/components/ui/Icon';
import { LIST_CONTENT_STYLE } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import type { CvPath } from '@/domain/cv/cvPath';
import { useCvList } from '@/hooks/cv/useCvList';
import { playHaptic } from '@/services/haptics';

type SortableListProps = {
  listPath: CvPath;
  header: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  renderItem(itemId: string, dragHandle: ReactElement): ReactElement;
};

type DragHandleProps = {
  index: number;
  itemCount: number;
  onDrag(): void;
  onMove(toIndex: number): void;
};

// Scrolling starts within this distance, so the list's pan gesture does not take a swipe from it.
const DRAG_ACTIVATION_DISTANCE = 20;

function DragHandle({ index, itemCount, onDrag, onMove }: DragHandleProps): ReactElement {
  const actions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < itemCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];

  return (
    <Pressable
      role="button"
      aria-label={`Reorder, position ${index + 1} of ${itemCount}`}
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

  function renderRow({ item: itemId, drag, isActive }: RenderItemParams<string>): ReactElement {
    const index = itemIds.indexOf(itemId);
    const handle = (
      <DragHandle
        index={index}
        itemCount={itemIds.length}
        onDrag={drag}
        onMove={(toIndex) => move(index, toIndex)}
      />
    );
    return (
      <View style={[styles.row, isActive && styles.activeRow]}>{renderItem(itemId, handle)}</View>
    );
  }

  return (
    <DraggableFlatList
      data={itemIds}
      keyExtractor={(itemId) => itemId}
      renderItem={renderRow}
      onDragBegin={() => playHaptic('selection')}
      onDragEnd={({ from, to }) => move(from, to)}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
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
