import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './testEnvironment';

// Long enough for a request to the fake API and the render that follows it.
const SETTLE_DURATION_MS = 50;

export async function pressRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export function pressButton(name) {
  return pressRole('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
