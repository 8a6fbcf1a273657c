export function createFakeFileSharing() {
  const sharedFiles = [];

  async function share(fileName, content, type) {
    sharedFiles.push({ fileName, content });
    // The browser preview shows the document in a new tab. Jest has no `open`.
    globalThis.open?.(URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` })));
  }

  return {
    sharePdf: (name, html) => share(`${name}.pdf`, html, 'text/html'),
    shareCsv: (name, content) => share(`${name}.csv`, content, 'text/plain'),
    deleteSharedFiles() {
      sharedFiles.length = 0;
    },

    sharedFiles,
  };
}
