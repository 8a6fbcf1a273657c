import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { PLAYBACK_MODE } from './audioMode';

// Mono AAC at 32 kbit/s is clear for speech, and 240 KB a minute. The system may empty the cache
// directory, so files wait for their upload in the document directory.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  sampleRate: 22_050,
  bitRate: 32_000,
  directory: 'document',
};

// iOS moves the document directory on an app update, so only the part below it is stored.
function toRelativePath(uri) {
  return uri.split('/').slice(-2).join('/');
}

export const audioRecorder = {
  /**
   * Records one file, which the platform ends after `maxDurationSeconds` even while JavaScript
   * timers are suspended. `onFinish` is called when the file ends, also after an error.
   */
  async startRecording({ maxDurationSeconds, hasNotificationPermission, onFinish }) {
    await setAudioModeAsync({
      ...PLAYBACK_MODE,
      allowsRecording: true,
      // Android's background recording is a foreground service, which needs its notification.
      allowsBackgroundRecording: Platform.OS === 'ios' || hasNotificationPermission,
    });
    // `useAudioRecorder` would tie the recorder to a mounted component.
    // eslint-disable-next-line import/namespace -- native classes have no static export
    const recorder = new AudioModule.AudioRecorder({
      ...RECORDING_OPTIONS,
      ...RECORDING_OPTIONS[Platform.OS],
    });
    try {
      await recorder.prepareToRecordAsync();
      recorder.record({ forDuration: maxDurationSeconds });
    } catch (error) {
      recorder.release();
      throw error;
    }
    const subscription = recorder.addListener('recordingStatusUpdate', onFinish);
    return {
      path: toRelativePath(recorder.uri),
      // A phone call pauses an iOS recorder without an event.
      isActive: () => recorder.isRecording,
      async stop() {
        subscription.remove();
        await recorder.stop().finally(() => recorder.release());
      },
    };
  },
  releaseMicrophone: () => setAudioModeAsync(PLAYBACK_MODE),
  /** Returns the value for `FormData.append`, or null when the file does not exist. */
  getFormPart(path) {
    const file = new File(Paths.document, path);
    return file.exists ? { uri: file.uri, name: file.name, type: 'audio/mp4' } : null;
  },
  deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
