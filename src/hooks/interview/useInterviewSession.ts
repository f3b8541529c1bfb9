import { useKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { createInterviewState, type InterviewState } from '@/domain/interview/interviewState';
import type { InterviewSession } from '@/domain/interview/session';
import { useProfile } from '@/queries/account/profile';
import type { InterviewController } from '@/services/interview/InterviewController';

import { useFocusLoss } from '../useFocusLoss';
import { useIsOnline } from '../useIsOnline';
import { createInterviewController } from './createInterviewController';

export type LiveInterview = { state: InterviewState; controller: InterviewController };

/** Runs the interview while the screen is mounted. Later values of `session` are not read. */
export function useInterviewSession(session: InterviewSession): LiveInterview {
  const account = useAccount();
  const services = useServices();
  const { displayName } = useProfile();
  const isOnline = useIsOnline();
  const [controller] = useState(() =>
    createInterviewController(account, services, createInterviewState(session, displayName)),
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    controller.start();
    return () => controller.stop();
  }, [controller]);
  // The clock saves the session, which a screen above this one can also have open.
  useFocusEffect(
    useCallback(() => {
      const intervalId = setInterval(() => controller.dispatch({ type: 'second_elapsed' }), 1000);
      return () => clearInterval(intervalId);
    }, [controller]),
  );
  // The paywall can open over the call.
  useFocusLoss(useCallback(() => controller.dispatch({ type: 'paused' }), [controller]));
  useEffect(() => controller.setOnline(isOnline), [controller, isOnline]);

  return { state: useStore(controller.store), controller };
}
