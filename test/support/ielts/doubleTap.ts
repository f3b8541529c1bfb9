import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../testApp';

/** Both presses arrive before the next render, which is the worst case. */
export async function doubleTapButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}
