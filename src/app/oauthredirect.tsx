import { useEffect } from 'react';

import { navigateBack } from '@/hooks/navigateBack';

/** Android also delivers Google's redirect to the router. expo-auth-session consumes its result. */
export default function OAuthRedirectScreen(): null {
  useEffect(navigateBack, []);
  return null;
}
