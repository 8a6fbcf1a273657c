export function createFakeOfferSound() {
  const fake = {
    async play() {
      fake.playCount += 1;
    },

    playCount: 0,
  };
  return fake;
}
