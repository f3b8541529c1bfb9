import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Sheet } from '@/components/ui/Sheet';
import { COLORS } from '@/constants/colors';
import { buildTextRule } from '@/domain/buildTextRule';
import { zCvAnswerText } from '@/generated/zod.gen';
import type { CvAssistant } from '@/hooks/cv/useCvAssistant';
import { useIsOnline } from '@/hooks/useIsOnline';

type QuestionsSheetProps = {
  questions: string[];
  assistant: CvAssistant;
  isOpen: boolean;
  onClose(): void;
};

const answerRule = buildTextRule(
  zCvAnswerText,
  `Use ${zCvAnswerText.maxLength} characters or fewer`,
);
const formSchema = z.object({ answers: z.array(answerRule) });

/** The answers are kept while the sheet is closed, so dismissing it loses nothing. */
export function QuestionsSheet({
  questions,
  assistant,
  isOpen,
  onClose,
}: QuestionsSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { answers: questions.map(() => '') },
  });

  const submit = handleSubmit((values) => {
    const answers = questions
      .map((question, index) => ({ question, answer: values.answers[index] ?? '' }))
      .filter(({ answer }) => answer);
    if (answers.length === 0)
      return setError('answers.0', { message: 'Answer at least one question' });

    assistant.mutate({ action: 'suggest', answers });
    onClose();
  });

  return (
    <Sheet title="Tell us a little" isOpen={isOpen} onClose={onClose}>
      <AppText color={COLORS.textSecondary}>
        A few words each is enough. We only write what you tell us.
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
