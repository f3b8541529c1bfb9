import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { getCurrentSuggestions } from '@/domain/cv/suggestions';
import { formatCount } from '@/domain/formatting';
import type { CvAssistant } from '@/hooks/cv/useCvAssistant';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AssistantStatus } from './AssistantStatus';
import { SuggestionQueue } from './SuggestionQueue';
import { UndoBanner } from './UndoBanner';

/** Optimise for the whole CV, the review of its suggestions, and the CV check. */
export function PreviewActions({ assistant }: { assistant: CvAssistant }): ReactElement {
  const editor = useCvEditor();
  const isOnline = useIsOnline();
  const suggestionCount = useCvSelector(({ cv }) => getCurrentSuggestions(cv).length);
  const [isReviewing, setIsReviewing] = useState(false);
  const closeReview = (): void => setIsReviewing(false);

  function optimiseCv(): void {
    setIsReviewing(true);
    assistant.sendRequest({ action: 'optimise' });
  }

  return (
    <>
      <Row gap="sm" isWrapping>
        {suggestionCount > 0 && !assistant.isPending ? (
          <Button
            label={`Review ${formatCount(suggestionCount, 'change')}`}
            icon="sparkles"
            isSmall
            onPress={() => setIsReviewing(true)}
            style={styles.button}
          />
        ) : (
          <Button
            label="Optimise for role"
            icon="color-wand"
            variant="secondary"
            isSmall
            isLoading={assistant.isPending}
            isDisabled={!isOnline}
            onPress={optimiseCv}
            style={styles.button}
          />
        )}
        <Button
          label="Check this CV"
          variant="secondary"
          isSmall
          isDisabled={!isOnline}
          onPress={() =>
            router.navigate({ pathname: '/cv/analysis', params: { cvId: editor.getCv().id } })
          }
          style={styles.button}
        />
      </Row>
      <Sheet title={`For ${editor.getCv().targetRole}`} isOpen={isReviewing} onClose={closeReview}>
        <AssistantStatus assistant={assistant} />
        {assistant.isPending ? (
          <>
            <AppText color={COLORS.textSecondary}>
              Reading your whole CV. Nothing changes until you accept a suggestion.
            </AppText>
            <Skeleton heights={[120, 44]} />
          </>
        ) : (
          <SuggestionQueue step="preview" />
        )}
        <UndoBanner />
        {!assistant.lastRequest && suggestionCount > 0 && (
          <Button
            label="Optimise for role"
            icon="color-wand"
            variant="plain"
            isSmall
            isDisabled={!isOnline}
            onPress={optimiseCv}
          />
        )}
        {!assistant.isPending && suggestionCount === 0 && (
          <Button label="See my CV" onPress={closeReview} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.md } });
