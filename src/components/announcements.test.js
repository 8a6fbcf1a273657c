import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../testSupport';
import { showToast } from '../utils/toast';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { ToastHost } from './ToastHost';

const { announceForAccessibility } = AccessibilityInfo;

async function renderElement(element) {
  render(element);
  await advanceTime(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  announceForAccessibility.mockClear();
});

test('an error banner is announced', async () => {
  await renderElement(<Banner tone="error" title="Order cancelled" message="Don’t go." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Order cancelled. Don’t go.');
});

test('an information banner is not announced', async () => {
  await renderElement(<Banner message="Dispatch is told." />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});

test('a failed load is announced', async () => {
  await renderElement(<ErrorState error={{ code: 'network_error' }} onRetry={() => {}} />);

  expect(announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Can’t reach Landside/),
  );
});

test('a success toast is announced', async () => {
  await renderElement(<ToastHost />);

  await act(async () => showToast('Saved'));

  expect(announceForAccessibility).toHaveBeenCalledWith('Saved');
});
