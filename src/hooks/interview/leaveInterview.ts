import { type Href, router } from 'expo-router';

/** Closes the interview and the setup screen under it, then opens `destination` if there is one. */
export function leaveInterview(destination?: Href): void {
  router.dismissTo('/');
  if (destination) router.navigate(destination);
}
