export function createFakeSpeech() {
  const spokenTexts = [];
  return {
    speak(text) {
      spokenTexts.push(text);
    },
    async stop() {},

    spokenTexts,
  };
}
