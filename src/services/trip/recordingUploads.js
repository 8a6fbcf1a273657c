import { getAdapters } from '../adapterRegistry';
import { putRecording } from '../api/recordingsApi';
import { reportError } from '../errorReporting';
import { createUploadQueue, isRejection } from '../storage/uploadQueue';

async function uploadSegment(segment) {
  const { audioRecorder } = getAdapters();
  const filePart = audioRecorder.getFormPart(segment.path);
  if (!filePart) return;
  try {
    await putRecording(segment, filePart);
  } catch (error) {
    if (!isRejection(error)) throw error;
    reportError(new Error(`Recording id=${segment.id} was rejected with code=${error.code}`));
  }
  deleteSegmentFile(segment);
}

export function deleteSegmentFile(segment) {
  getAdapters().audioRecorder.deleteFile(segment.path);
}

/** Holds `{ id, orderId, path, startedAt, durationSec }` until the server has stored the audio. */
export const recordingUploadQueue = createUploadQueue({
  key: 'recordingUploads',
  version: 1,
  sendItem: uploadSegment,
  discardItem: deleteSegmentFile,
});
