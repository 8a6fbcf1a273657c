const POLL_INTERVAL_MS = 200;

export function createFakeWebForm() {
  const openedUrls = [];
  return {
    async open(url) {
      openedUrls.push(url);
      // The browser preview shows the form in a pop-up. Jest has no `open`.
      const popup = globalThis.open?.(url, 'webForm', 'popup,width=420,height=640');
      while (popup && !popup.closed) {
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
    },

    openedUrls,
  };
}
