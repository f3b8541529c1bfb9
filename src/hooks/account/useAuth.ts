import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/createRequiredContext';

import type { AuthController, AuthState } from './AuthController';

export const [AuthContext, useAuthController] =
  createRequiredContext<AuthController>('AuthContext');

export function useAuthState(): AuthState {
  return useStore(useAuthController().store);
}
