import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressButton() {
  return act(async () => {
    fireEvent.press(screen.getByRole('button'));
  });
}

test('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Accept" onPress={onPress} />);
  await pressButton();

  await pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('accepts another press after the first has finished', async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Accept" onPress={onPress} />);
  await pressButton();

  await pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('is busy and disabled while loading', () => {
  render(<Button label="Accept" isLoading />);

  expect(screen.getByRole('button', { name: 'Accept', busy: true })).toBeDisabled();
});
