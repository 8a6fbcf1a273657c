export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activate: async (tag) => activeTags.add(tag),
    deactivate: async (tag) => activeTags.delete(tag),

    isActive: () => activeTags.size > 0,
  };
}
