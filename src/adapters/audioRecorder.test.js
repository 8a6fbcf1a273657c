import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { audioRecorder } from './audioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { document: 'file:///data' } }));

const { AudioRecorder } = jest.mocked(AudioModule);
const OPTIONS = { maxDurationSeconds: 120, hasNotificationPermission: true, onFinish: jest.fn() };

function mockRecorder() {
  const recorder = {
    uri: 'file:///container-1/Documents/ExpoAudio/recording-1.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn().mockResolvedValue(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  AudioRecorder.mockReturnValue(recorder);
  return recorder;
}

function mockFile({ exists }) {
  File.mockImplementation((directory, path) => ({
    exists,
    uri: `${directory}/${path}`,
    name: 'a',
  }));
}

describe('startRecording', () => {
  test('lets the platform end the file', async () => {
    const recorder = mockRecorder();

    await audioRecorder.startRecording(OPTIONS);

    expect(recorder.record).toHaveBeenCalledWith({ forDuration: 120 });
  });

  test('returns a path that is relative to the document directory', async () => {
    mockRecorder();

    const { path } = await audioRecorder.startRecording(OPTIONS);

    expect(path).toBe('ExpoAudio/recording-1.m4a');
  });

  test('records in the background without notifications on iOS only', async () => {
    mockRecorder();

    await audioRecorder.startRecording({ ...OPTIONS, hasNotificationPermission: false });

    expect(setAudioModeAsync.mock.lastCall[0].allowsBackgroundRecording).toBe(
      Platform.OS === 'ios',
    );
  });

  test('releases a recorder that fails to start', async () => {
    const recorder = mockRecorder();
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('Audio session is busy'));

    await expect(audioRecorder.startRecording(OPTIONS)).rejects.toThrow('busy');

    expect(recorder.release).toHaveBeenCalled();
  });

  test('calls onFinish when the platform ends the file', async () => {
    const recorder = mockRecorder();

    await audioRecorder.startRecording(OPTIONS);

    expect(recorder.addListener).toHaveBeenCalledWith('recordingStatusUpdate', OPTIONS.onFinish);
  });

  test('releases the recorder on stop', async () => {
    const recorder = mockRecorder();
    const recording = await audioRecorder.startRecording(OPTIONS);

    await recording.stop();

    expect(recorder.release).toHaveBeenCalled();
  });
});

describe('getFormPart', () => {
  test('resolves the path against the current document directory', () => {
    mockFile({ exists: true });

    expect(audioRecorder.getFormPart('Audio/a.m4a').uri).toBe('file:///data/Audio/a.m4a');
  });

  test('returns null for a missing file', () => {
    mockFile({ exists: false });

    expect(audioRecorder.getFormPart('Audio/a.m4a')).toBeNull();
  });
});
