import { act, screen } from '@testing-library/react-native';

import { navigateTo, pressButton, pressRole, renderApp, waitForIdle } from '../../testSupport';

async function openStatements() {
  const environment = await renderApp();
  await navigateTo('Statements');
  return environment;
}

test('shows the GST in gross and in commission as a guide', async () => {
  await openStatements();

  for (const text of ['A$8.27', 'A$1.45', /^A guide for your BAS/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Share PDF', { fileName: 'Landside-statement-March-2027.pdf', content: 'html content' }],
  ['Share CSV', { fileName: 'Landside-statement-March-2027.csv', content: 'csv content' }],
])('%s shares the document', async (label, expectedFile) => {
  const { adapters } = await openStatements();

  await pressButton(label);

  expect(adapters.fileSharing.sharedFiles).toEqual([expectedFile]);
});

test('shares the selected period', async () => {
  const { api } = await openStatements();
  await pressRole('tab', 'Quarter');

  await pressButton('Share CSV');

  expect(api.getRequests('GET /statements/document')[0].query.period).toBe('quarter');
});

test('says why a statement cannot be shared offline', async () => {
  const { api } = await openStatements();
  api.state.isReachable = false;

  await pressButton('Share PDF');

  expect(screen.getByText(/^Can’t reach Landside/)).toBeOnTheScreen();
});

test('deletes shared statements when the session ends', async () => {
  const { api, adapters } = await openStatements();
  await pressButton('Share PDF');

  act(() => api.endSession('session_replaced'));
  await waitForIdle();

  expect(adapters.fileSharing.sharedFiles).toEqual([]);
});
