import { getAdapters } from '../adapterRegistry';
import { fetchStatementDocument } from '../api/statementsApi';
import { onSessionEnd } from '../session/session';

/** Opens the share sheet with the statement as a `fileType` of "pdf" or "csv". */
export async function shareStatement({ period, date, fileType }) {
  const { fileSharing } = getAdapters();
  const isPdf = fileType === 'pdf';
  const format = isPdf ? 'html' : 'csv';
  const { name, content } = await fetchStatementDocument({ period, date, format });
  await (isPdf ? fileSharing.sharePdf(name, content) : fileSharing.shareCsv(name, content));
}

export function startStatements({ fileSharing }) {
  return onSessionEnd(fileSharing.deleteSharedFiles);
}
