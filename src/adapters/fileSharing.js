import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const PAGE_MARGIN_POINTS = 40;
// A4, in points. `margins` is for iOS; Android takes them from the document's @page rule.
const PRINT_OPTIONS = {
  width: 595,
  height: 842,
  margins: {
    top: PAGE_MARGIN_POINTS,
    right: PAGE_MARGIN_POINTS,
    bottom: PAGE_MARGIN_POINTS,
    left: PAGE_MARGIN_POINTS,
  },
  // Android would otherwise apply the phone's font scale to the page.
  textZoom: 100,
};

// Files outlive the share sheet, because the receiving app on Android reads them afterwards.
function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

function prepareFile(fileName) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const fileSharing = {
  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    // The printed file has a random name, which the recipient would see.
    const file = prepareFile(`${name}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  async shareCsv(name, content) {
    const file = prepareFile(`${name}.csv`);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv' });
  },
  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
