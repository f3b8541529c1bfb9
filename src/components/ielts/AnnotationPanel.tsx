import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { formatCount } from '@/domain/formatting';
import type { IeltsAnnotation } from '@/generated';
import type { AnnotationSelection } from '@/hooks/ielts/useAnnotationSelection';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { ANNOTATION_CATEGORIES } from './annotationCategories';

const MAX_TEXT_HEIGHT_RATIO = 0.22;

function describeChange({ category, originalText, suggestedText }: IeltsAnnotation): string {
  if (category === 'strength') return `“${originalText}”`;
  return suggestedText
    ? `Change “${originalText}” to “${suggestedText}”`
    : `Remove “${originalText}”`;
}

function AnnotationDetails({ annotation }: { annotation: IeltsAnnotation }): ReactElement {
  const { height } = useWindowDimensions();
  const { category, originalText, suggestedText, explanation } = annotation;
  useAnnouncement(`${describeChange(annotation)}. ${explanation}`);

  return (
    <ScrollView
      tabIndex={0}
      style={{ maxHeight: height * MAX_TEXT_HEIGHT_RATIO }}
      contentContainerStyle={styles.details}
    >
      <AppText variant="row" color={COLORS.success} accessibilityLabel={describeChange(annotation)}>
        {category !== 'strength' && (
          <Text style={styles.change}>
            <Text style={styles.original}>{originalText}</Text>
            {'  →  '}
          </Text>
        )}
        {suggestedText || '(leave out)'}
      </AppText>
      <AppText color={COLORS.textSecondary}>{explanation}</AppText>
    </ScrollView>
  );
}

type AnnotationPanelProps = {
  selection: AnnotationSelection;
  /** Called from the last annotation's button. */
  onFinish(): void;
};

/** A screen's footer. It is not modal, so the text above it stays readable and tappable. */
export function AnnotationPanel({ selection, onFinish }: AnnotationPanelProps): ReactElement {
  const { annotations, selectedIndex, selectAnnotation, clearSelection } = selection;
  const annotation = selectedIndex === null ? undefined : annotations[selectedIndex];
  if (selectedIndex === null || !annotation) {
    return (
      <Button
        label={`Review ${formatCount(annotations.length, 'note')}`}
        trailingIcon="arrow-forward"
        onPress={() => selectAnnotation(0)}
      />
    );
  }

  const { label, color } = ANNOTATION_CATEGORIES[annotation.category];
  const isLast = selectedIndex === annotations.length - 1;
  return (
    <Card style={styles.panel}>
      <Row gap="xs">
        <AppText variant="overline" color={color} style={styles.flexible}>
          {label}
        </AppText>
        <AppText variant="secondary">{`${selectedIndex + 1} of ${annotations.length}`}</AppText>
        <IconButton icon="close" label="Close note" variant="plain" onPress={clearSelection} />
      </Row>
      <AnnotationDetails key={selectedIndex} annotation={annotation} />
      <Row style={styles.actions}>
        <Button
          label="Previous"
          variant="secondary"
          isSmall
          isDisabled={selectedIndex === 0}
          onPress={() => selectAnnotation(selectedIndex - 1)}
          style={styles.flexible}
        />
        <Button
          label={isLast ? 'Next steps' : 'Next'}
          isSmall
          onPress={isLast ? onFinish : () => selectAnnotation(selectedIndex + 1)}
          style={styles.flexible}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 0,
    marginHorizontal: -SPACING.md,
    paddingTop: SPACING.xs,
    borderRadius: RADII.sheet,
  },
  details: { gap: SPACING.sm },
  change: { color: COLORS.textSecondary },
  original: { textDecorationLine: 'line-through' },
  actions: { marginTop: SPACING.md },
  flexible: { flex: 1 },
});
