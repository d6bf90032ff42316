import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls each listener that `AppState.addEventListener` has received since its last `mockClear`. */
export function emitForegroundEvent() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener('active')));
}
