import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export function openWithKit(path, records = []) {
  return renderApp(path, {
    login: 'subscriber',
    isOnline: false,
    location: 'denied',
    records,
  });
}

export function openWithoutKit(path, records = []) {
  return renderApp(path, { isOnline: false, records });
}

/** When a sheet repeats a control of its screen, the last one is in the sheet. */
export async function pressLastControl(label) {
  const controls = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.press(controls.at(-1)));
}

/** `address` is text such as "Row C, slot 4". */
export function pressSlot(address) {
  return pressLastControl(new RegExp(`^${address},`));
}

export function findSlot(name, options = {}) {
  return screen.findByRole('radio', { name, ...options });
}
