import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';

const PERMISSION_QUERY_KEY = ['microphonePermission'];

type MicrophonePermissionState = {
  /** Updates when the user returns from the system settings. */
  isDenied: boolean;
  /** Shows the system prompt if it is still available, and resolves to true when granted. */
  requestPermission(): Promise<boolean>;
};

export function useMicrophonePermission(): MicrophonePermissionState {
  const { microphone } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => microphone.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  const requestPermission = useCallback(async () => {
    const permission = await microphone.requestPermission().catch(() => 'denied');
    await queryClient.cancelQueries({ queryKey: PERMISSION_QUERY_KEY });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    return permission === 'granted';
  }, [microphone, queryClient]);

  return { isDenied: query.data === 'denied', requestPermission };
}
