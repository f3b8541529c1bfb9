import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useCvEditor } from '@/context/cv/CvEditorContext';
import { type CvEditingStep, hasSourceText } from '@/domain/cv/cvSteps';
import type { CvAssistant } from '@/hooks/cv/useCvAssistant';
import { useIsOnline } from '@/hooks/useIsOnline';

import { QuestionsSheet } from './QuestionsSheet';

type AssistantButtonsProps = { step: CvEditingStep; assistant: CvAssistant };

export function AssistantButtons({ step, assistant }: AssistantButtonsProps): ReactElement {
  const editor = useCvEditor();
  const isOnline = useIsOnline();
  const [isAskingQuestions, setIsAskingQuestions] = useState(false);
  const pendingAction = assistant.isPending ? assistant.lastRequest?.action : null;

  function startAction(action: 'suggest' | 'optimise'): void {
    if (assistant.isPending) return;
    // Neither action has anything to work from in an empty step, so both start with questions.
    if (hasSourceText(editor.getCv().content, step)) assistant.sendRequest({ action });
    else setIsAskingQuestions(true);
  }

  return (
    <>
      <Row gap="sm" isWrapping>
        <Button
          label="Suggest"
          icon="sparkles"
          variant="secondary"
          isSmall
          isLoading={pendingAction === 'suggest'}
          isDisabled={!isOnline}
          onPress={() => startAction('suggest')}
          style={styles.button}
        />
        <Button
          label="Optimise for role"
          icon="color-wand"
          variant="secondary"
          isSmall
          isLoading={pendingAction === 'optimise'}
          isDisabled={!isOnline}
          onPress={() => startAction('optimise')}
          style={styles.button}
        />
      </Row>
      {!isOnline && (
        <AppText variant="secondary" isCentered>
          These need a connection. You can still edit.
        </AppText>
      )}
      <QuestionsSheet
        step={step}
        assistant={assistant}
        isOpen={isAskingQuestions}
        onClose={() => setIsAskingQuestions(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
