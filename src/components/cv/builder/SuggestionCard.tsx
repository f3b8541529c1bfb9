import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { useCvEditor } from '@/context/cv/CvEditorContext';
import { removeItem } from '@/domain/cv/cvPath';
import { describeSuggestion } from '@/domain/cv/describeSuggestion';
import { applySuggestion } from '@/domain/cv/suggestions';
import { waitForDoubleTapInterval } from '@/domain/doubleTap';
import type { CvSuggestion } from '@/generated';
import { playHaptic } from '@/services/haptics';

import { RewriteText } from '../RewriteText';

type SuggestionCardProps = {
  suggestion: CvSuggestion;
  /** Such as "1 of 2". */
  position?: string;
};

const KIND_TEXTS = {
  rewrite: { title: 'Suggested rewrite', declineLabel: 'Keep mine' },
  addition: { title: 'Suggested addition', declineLabel: 'No thanks' },
  reorder: { title: 'Suggested order', declineLabel: 'Keep mine' },
};

export function SuggestionCard({ suggestion, position }: SuggestionCardProps): ReactElement {
  const editor = useCvEditor();
  const { location, beforeText, afterText } = describeSuggestion(editor.getCv(), suggestion);
  const { title, declineLabel } =
    KIND_TEXTS[suggestion.kind === 'rewrite' && !beforeText ? 'addition' : suggestion.kind];

  function resolveSuggestion(isAccepted: boolean): Promise<void> {
    playHaptic('selection');
    editor.editWithUndo(
      isAccepted ? 'Change made.' : 'Suggestion declined.',
      [suggestion.path, 'suggestions'],
      (cv) =>
        removeItem(isAccepted ? applySuggestion(cv, suggestion) : cv, 'suggestions', suggestion.id),
    );
    return waitForDoubleTapInterval();
  }

  return (
    <Card variant="featured">
      <Column gap="xs">
        <AppText variant="overline" color={COLORS.brandText}>
          {position ? `${title} · ${position}` : title}
        </AppText>
        {!!position && <AppText variant="secondary">{location}</AppText>}
      </Column>
      <Column gap="sm">
        {!!beforeText && (
          <AppText color={COLORS.textSecondary} accessibilityHint="Before" style={styles.before}>
            {beforeText}
          </AppText>
        )}
        <RewriteText text={afterText} originalText={beforeText} accessibilityHint="After" />
        <AppText variant="secondary">{suggestion.reason}</AppText>
      </Column>
      <Row gap="sm">
        <Button
          label={declineLabel}
          variant="secondary"
          isSmall
          onPress={() => resolveSuggestion(false)}
          style={styles.button}
        />
        <Button
          label="Use this"
          isSmall
          onPress={() => resolveSuggestion(true)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  before: { textDecorationLine: 'line-through' },
  button: { flex: 1 },
});
