import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, waitForIdle } from './testEnvironment';

export async function pressRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

export function pressButton(name) {
  return pressRole('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
