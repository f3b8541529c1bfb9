import { pressButton } from '../testApp';

/** Requires the Settings screen to be open. */
export async function signOut() {
  await pressButton(/^Sign out/);
  await pressButton('Yes, sign out');
}
