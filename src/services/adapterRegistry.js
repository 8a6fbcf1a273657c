let registeredAdapters;

export function registerAdapters(adapters) {
  registeredAdapters = adapters;
}

/** The adapters, for services. Components use `useAdapters`. */
export function getAdapters() {
  return registeredAdapters;
}
