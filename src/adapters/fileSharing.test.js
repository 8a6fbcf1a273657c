import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

printToFileAsync.mockImplementation(async ({ html }) => {
  const file = new File(Paths.cache, 'random-name.pdf');
  file.write(`PDF of ${html}`);
  return { uri: file.uri, numberOfPages: 1 };
});

async function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, content: await file.text() };
}

afterEach(() => fileSharing.deleteSharedFiles());

test('shares the printed PDF under the given name', async () => {
  await fileSharing.sharePdf('March', '<p>');

  expect(await readSharedFile()).toEqual({
    name: 'March.pdf',
    mimeType: 'application/pdf',
    content: 'PDF of <p>',
  });
});

test('prints on A4', async () => {
  await fileSharing.sharePdf('March', '<p>');

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

test('shares a CSV file under the given name', async () => {
  await fileSharing.shareCsv('March', 'a,b');

  expect(await readSharedFile()).toEqual({
    name: 'March.csv',
    mimeType: 'text/csv',
    content: 'a,b',
  });
});

test.each(['sharePdf', 'shareCsv'])('%s replaces an earlier file of that name', async (method) => {
  await fileSharing[method]('March', 'older content');

  await fileSharing[method]('March', 'newer');

  expect((await readSharedFile()).content).toMatch(/newer$/);
});

test('deletes the files that were shared', async () => {
  await fileSharing.shareCsv('March', 'a,b');

  fileSharing.deleteSharedFiles();

  expect(new Directory(Paths.cache, 'shared').exists).toBe(false);
});
