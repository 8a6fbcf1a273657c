// The `ftyp` box with which an M4A file starts.
const M4A_HEADER = '\0\0\0\x18ftypM4A \0\0\0\0M4A isom';

export function createFakeAudioRecorder() {
  const createdPaths = [];
  // Tracking deletions, not files, keeps a file readable after a page reload, as on a phone.
  const deletedPaths = new Set();
  let activePath = null;
  let isMicrophoneAvailable = true;

  return {
    async startRecording({ maxDurationSeconds, onFinish }) {
      if (!isMicrophoneAvailable) throw new Error('The microphone is in use by a phone call');
      const path = `Audio/recording-${Date.now()}-${createdPaths.length}.m4a`;
      createdPaths.push(path);
      activePath = path;
      const timer = setTimeout(() => {
        activePath = null;
        onFinish();
      }, maxDurationSeconds * 1000);
      return {
        path,
        isActive: () => activePath === path,
        async stop() {
          clearTimeout(timer);
          activePath = null;
        },
      };
    },
    async releaseMicrophone() {},
    getFormPart: (path) =>
      deletedPaths.has(path) ? null : new Blob([M4A_HEADER], { type: 'audio/mp4' }),
    deleteFile(path) {
      deletedPaths.add(path);
    },

    isRecording: () => activePath !== null,
    listFiles: () => createdPaths.filter((path) => !deletedPaths.has(path)),
    setIsMicrophoneAvailable(value) {
      isMicrophoneAvailable = value;
      if (!value) activePath = null;
    },
  };
}
