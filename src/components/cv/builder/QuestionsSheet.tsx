import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Sheet } from '@/components/ui/Sheet';
import { COLORS } from '@/constants/colors';
import { STEP_GUIDANCE } from '@/content/cv/stepContent';
import { useCvSelector } from '@/context/cv/CvEditorContext';
import { buildTextRule } from '@/domain/buildTextRule';
import { canWriteFromEntries, type CvEditingStep } from '@/domain/cv/cvSteps';
import { formatLengthMessage } from '@/domain/cv/formatLengthMessage';
import { zCvAnswerText } from '@/generated/zod.gen';
import { createFormResolver } from '@/hooks/createFormResolver';
import type { CvAssistant } from '@/hooks/cv/useCvAssistant';
import { useIsOnline } from '@/hooks/useIsOnline';

type QuestionsSheetProps = {
  step: CvEditingStep;
  assistant: CvAssistant;
  isOpen: boolean;
  onClose(): void;
};

const answerRule = buildTextRule(
  zCvAnswerText,
  formatLengthMessage(zCvAnswerText.maxLength ?? Infinity),
);
const formSchema = z.object({ answers: z.array(answerRule) });

/** The answers are kept while the sheet is closed, so dismissing it loses nothing. */
export function QuestionsSheet({
  step,
  assistant,
  isOpen,
  onClose,
}: QuestionsSheetProps): ReactElement {
  const { questions } = STEP_GUIDANCE[step];
  const areAnswersOptional = useCvSelector(({ cv }) => canWriteFromEntries(cv.content, step));
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { answers: questions.map(() => '') },
  });

  const submit = handleSubmit((values) => {
    const answers = questions
      .map((question, index) => ({ question, answer: values.answers[index] ?? '' }))
      .filter(({ answer }) => answer);
    if (answers.length === 0 && !areAnswersOptional) {
      return setError('answers.0', { message: 'Answer at least one question' });
    }

    assistant.sendRequest({ action: 'suggest', answers });
    onClose();
  });

  return (
    <Sheet title="Tell us a little" isOpen={isOpen} onClose={onClose}>
      <AppText color={COLORS.textSecondary}>
        {areAnswersOptional
          ? 'Add a few words, or leave these empty and we will write from the rest of your CV.'
          : 'A few words each is enough. We only write what you tell us.'}
      </AppText>
      {questions.map((question, index) => (
        <FormTextField
          key={question}
          control={control}
          name={`answers.${index}`}
          label={question}
          multiline
          style={styles.answer}
        />
      ))}
      <OfflineBanner />
      <Button
        label="Write it for me"
        icon="sparkles"
        isDisabled={!isOnline}
        onPress={() => submit()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ answer: { minHeight: 60 } });
