import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { RADII, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import {
  getLengthError,
  getTaskKind,
  TASK_LABELS,
  WRITING_RULES,
  type WritingAttempt,
} from '@/domain/ielts/writing/writingAttempt';
import { useWritingDraft } from '@/hooks/ielts/writing/useWritingDraft';

import { AttemptHeader } from '../AttemptHeader';
import { ExamTimer, TimeUpBanner } from '../ExamTimer';
import { NoQuotaBanner } from '../NoQuotaBanner';
import { PromptPanel } from './PromptPanel';
import { SubmitBar } from './SubmitBar';

/** The exam has no writing aids. */
const UNASSISTED_INPUT_PROPS = {
  autoCorrect: false,
  spellCheck: false,
  autoCapitalize: 'none',
  autoComplete: 'off',
} as const;

type WritingEditorProps = { attempt: WritingAttempt; runEvaluation(): Promise<void> };

export function WritingEditor({ attempt, runEvaluation }: WritingEditorProps): ReactElement {
  const draft = useWritingDraft(attempt, runEvaluation);
  const [isPromptExpanded, setIsPromptExpanded] = useState(draft.text === '');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const taskKind = getTaskKind(attempt);
  const { minWordCount, limitSec } = WRITING_RULES[taskKind];
  const { elapsedSec } = attempt.progress;
  const lengthError = getLengthError(draft.text);

  function togglePrompt(): void {
    if (!isPromptExpanded) Keyboard.dismiss();
    setIsPromptExpanded(!isPromptExpanded);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <AttemptHeader attempt={attempt} title={TASK_LABELS[taskKind]}>
          <ExamTimer attempt={attempt} limitSec={limitSec} onSave={draft.saveElapsedTime} />
        </AttemptHeader>
      }
      footer={
        <SubmitBar
          wordCount={draft.wordCount}
          minWordCount={minWordCount}
          isDisabled={draft.wordCount === 0 || !!lengthError}
          onSubmit={draft.submitDraft}
        />
      }
    >
      <Column gap="sm" isFlexible style={styles.body}>
        <PromptPanel attempt={attempt} isExpanded={isPromptExpanded} onToggle={togglePrompt} />
        {lengthError && <Banner tone="error" message={lengthError} />}
        {!lengthError && elapsedSec >= limitSec && <TimeUpBanner />}
        {!isKeyboardVisible && <NoQuotaBanner />}
        <TextInput
          {...UNASSISTED_INPUT_PROPS}
          multiline
          aria-label="Your answer"
          placeholder="Write your answer here"
          placeholderTextColor={COLORS.textMuted}
          selectionColor={COLORS.brand}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={draft.text}
          onChangeText={draft.changeText}
          onFocus={() => setIsPromptExpanded(false)}
          style={styles.input}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs },
  input: {
    ...TEXT_STYLES.reading,
    flex: 1,
    minHeight: 80,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.brandBorder,
    color: COLORS.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
