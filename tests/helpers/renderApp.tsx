import {
  act,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { AppRoot } from '@/components/root/AppRoot';
import { BackgroundTasks } from '@/components/root/BackgroundTasks';
import { seedScenario, type Scenario } from '@/dev/scenario';
import type { Services } from '@/lib/services/services';

import { createTestServices } from './createTestServices';

interface Options extends Scenario {
  /** Replaces some of the default test services. */
  services?: Partial<Services>;
}

/** Renders the app without waiting for its launch to finish. */
export async function mountApp(services, path) {
  // On Android, Expo Router restores the last navigation state of the same context.
  jest.requireMock('@/components/root/routeContext').routeContext =
    getMockContext('app');
  await renderAsync(<AppRoot services={services} initialPath={path} />);
}

async function launchApp(services, path) {
  await mountApp(services, path);
  await waitFor(() => screen.UNSAFE_getByType(BackgroundTasks));
}

/** Launches the whole app at `path`, on a new device. */
export async function renderApp(path = '/', options: Options = {}) {
  const services = { ...createTestServices(options), ...options.services };
  await seedScenario(services, options);
  await launchApp(services, path);

  return {
    services,
    userId: services.firebase.auth.currentUser?.uid,
    setOnline: (isOnline) =>
      act(async () => services.connectivity.setConnection({ isOnline })),
    /** Launches again with the same storage and files. */
    async restartApp(restartPath = '/') {
      await screen.unmountAsync();
      await launchApp(services, restartPath);
    },
  };
}

export function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Waits until a control is enabled, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
