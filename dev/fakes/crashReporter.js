export function createFakeCrashReporter() {
  return {
    recordError: (error) => console.error(error),
  };
}
