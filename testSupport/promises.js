/** A promise with its `resolve` and `reject`, for a response whose time the test controls. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}

export function waitForever() {
  return new Promise(() => {});
}
