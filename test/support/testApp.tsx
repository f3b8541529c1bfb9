import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/context/ServicesContext';
import { saveProfile } from '@/db/account/profileRepository';
import { openDatabase } from '@/db/database';
import { DEFAULT_BILLING_STATUS } from '@/domain/billing/quota';
import { hideToast } from '@/stores/toastStore';

import { buildAccount, buildProfileFields, CREDENTIALS, USER_ID } from './account/factories';
import { FakeApi } from './FakeApi';
import { createFakeServices } from './fakeServices';

configure({ asyncUtilTimeout: 3000 });

/** Advances the fake clock, and lets pending promises and renders finish. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

/** Both presses arrive before the next render, which would disable or remove the button. */
export async function doubleTapButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
  await advanceTime();
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/**
 * One phone with a signed-in, onboarded user. Arrange `api`, `database` and `services`, then call
 * `launch`. Calling `launch` again restarts the app on the same storage. With `profile: null`
 * the user has not finished onboarding.
 */
export async function createTestApp({
  isSignedIn = true,
  profile = {},
  services: overrides = {},
} = {}) {
  const services = { ...createFakeServices(), ...overrides };
  const api = new FakeApi();
  api.stubResponse('GET /account', buildAccount());
  api.stubResponse('GET /flags', { quotaLimits: DEFAULT_BILLING_STATUS.limits });
  axios.defaults.adapter = api.adapter;
  onlineManager.setOnline(true);
  hideToast();

  const { database } = await openDatabase(await services.databaseStorage.openConnection(USER_ID));
  if (profile) await saveProfile(database, USER_ID, buildProfileFields(profile));
  if (isSignedIn) await services.credentialStorage.writeCredentials(CREDENTIALS);

  let router: ReturnType<typeof renderRouter> | undefined;

  return {
    api,
    database,
    services,
    fileStore: services.createFileStore(USER_ID),
    getPathname: () => router.getPathname(),
    async launch(initialUrl = '/') {
      router?.unmount();
      router = renderRouter('./src/app', {
        initialUrl,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      });
      await advanceTime();
      await advanceTime();
    },
  };
}
