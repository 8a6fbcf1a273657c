export function createFakeBackgroundTask() {
  let runTask = null;
  const fake = {
    define(task) {
      runTask = task;
    },
    async register() {
      fake.isRegistered = true;
    },
    async unregister() {
      fake.isRegistered = false;
    },

    isRegistered: false,
    /** Runs the task as the system would: only while it is registered. */
    run: async () => fake.isRegistered && runTask(),
  };
  return fake;
}
