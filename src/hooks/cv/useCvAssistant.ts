import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';

import { type CvAssistantAction, fetchCvSuggestions } from '@/api/cvBuilder';
import { useAccount } from '@/context/AccountContext';
import { useCvEditor } from '@/context/cv/CvEditorContext';
import { assertContentWithinLimits } from '@/domain/cv/assistantLimits';
import { createRedactor, removeContactDetails } from '@/domain/cv/redaction';
import { addSuggestions, isSuggestionCurrent, restoreOriginalTexts } from '@/domain/cv/suggestions';
import type { CvAnswer, CvStep } from '@/generated';
import { useProfile } from '@/queries/account/profile';
import { playHaptic } from '@/services/haptics';

type AssistantRequest = { action: CvAssistantAction; answers?: CvAnswer[] };

/** `staleCount` counts the suggestions discarded because their text was edited during the request. */
type AssistantOutcome = { receivedCount: number; staleCount: number };

export type CvAssistant = {
  lastRequest?: AssistantRequest;
  isPending: boolean;
  outcome?: AssistantOutcome;
  error: Error | null;
  /** Does nothing while a request is pending. */
  sendRequest(request: AssistantRequest): void;
};

/** Requests suggestions for `step` and queues them for review. It never changes the CV's text. */
export function useCvAssistant(step: CvStep): CvAssistant {
  const { api, queryClient } = useAccount();
  const { stage } = useProfile();
  const editor = useCvEditor();
  const mutationKey = ['cvAssistant', useId()];

  async function requestSuggestions({
    action,
    answers,
  }: AssistantRequest): Promise<AssistantOutcome> {
    const sentCv = editor.getCv();
    const { targetRole, jobDescription, sectionOrder } = sentCv;
    const content = removeContactDetails(sentCv.content);
    assertContentWithinLimits(content);

    const redactText = createRedactor(sentCv.content.contact);
    const request = {
      step,
      targetRole,
      jobDescription,
      careerStage: stage,
      content,
      sectionOrder,
      answers: answers?.map(({ question, answer }) => ({ question, answer: redactText(answer) })),
    };
    const suggestions = restoreOriginalTexts(
      await fetchCvSuggestions(api, action, request),
      sentCv,
    );
    const stale = suggestions.filter(
      (suggestion) => !isSuggestionCurrent(editor.getCv(), suggestion),
    );
    editor.edit((cv) => addSuggestions(cv, suggestions));
    return { receivedCount: suggestions.length, staleCount: stale.length };
  }

  const mutation = useMutation({
    mutationKey,
    mutationFn: requestSuggestions,
    onSuccess: () => playHaptic('success'),
    meta: { hasInlineError: true },
  });

  return {
    lastRequest: mutation.variables,
    isPending: mutation.isPending,
    outcome: mutation.data,
    error: mutation.error,
    sendRequest: (request) => {
      // `mutation.isPending` changes only with the next render, which a double tap can precede.
      if (!queryClient.isMutating({ mutationKey })) mutation.mutate(request);
    },
  };
}
