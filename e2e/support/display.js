// Emulates the display settings of a phone, which a browser does not have.

/** Runs in the page. As on a phone, text and its line height scale; icons and the tab bar do not. */
function scaleRenderedText(fontScale) {
  const scaledElements = new WeakSet();
  const hasText = (element) =>
    element.matches('input') || [...element.childNodes].some((node) => node.nodeName === '#text');

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('#root *')) {
      if (scaledElements.has(element) || !hasText(element)) continue;
      scaledElements.add(element);
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily.includes('ionicons') || element.closest('a[role=tab]')) continue;
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Call this before opening the app. `safeAreaInsets` is `{ top, bottom }`, in points. */
async function emulateDisplay(page, { fontScale, safeAreaInsets }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.addInitScript(scaleRenderedText, fontScale);
}

module.exports = { emulateDisplay };
