export function createFakeHaptics() {
  const playedTypes = [];
  return {
    play(type) {
      playedTypes.push(type);
    },

    playedTypes,
  };
}
