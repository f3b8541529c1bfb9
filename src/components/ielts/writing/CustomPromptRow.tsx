import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { COLORS } from '@/constants/colors';
import { buildCustomAttempt, customPromptFormSchema } from '@/domain/ielts/writing/customPrompt';
import { createFormResolver } from '@/hooks/createFormResolver';
import type { LaunchAttempt } from '@/hooks/ielts/useAttemptLauncher';
import { useIeltsTrack } from '@/hooks/ielts/useIeltsTrack';

type CustomPromptRowProps = { launchAttempt: LaunchAttempt };

/** The typed question outlives the sheet, so closing it or meeting the paywall loses nothing. */
export function CustomPromptRow({ launchAttempt }: CustomPromptRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const track = useIeltsTrack();
  const form = useForm({
    resolver: createFormResolver(customPromptFormSchema),
    defaultValues: { promptText: '' },
  });

  const startEssay = form.handleSubmit(async ({ promptText }) => {
    setIsOpen(false);
    if (await launchAttempt(buildCustomAttempt(track, promptText))) form.reset();
  });

  return (
    <>
      <ListRow
        icon="add"
        iconColor={COLORS.brandText}
        title="Use your own question"
        subtitle="From a teacher or a book"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Your own question" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <FormTextField
          control={form.control}
          name="promptText"
          label="Essay question"
          hint="Type or paste the whole question."
          multiline
          style={styles.input}
        />
        <Button label="Start writing" trailingIcon="arrow-forward" onPress={() => startEssay()} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 160 } });
