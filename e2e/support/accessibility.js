// Measures the visible screen against WCAG 2.2 AA and the app's touch target size.
const { AxeBuilder } = require('@axe-core/playwright');

const MIN_TARGET_SIZE = 48;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// These rules concern a web page or a hardware keyboard, not a phone's screen.
const BROWSER_RULES = [
  'aria-hidden-focus',
  'document-title',
  'meta-viewport',
  'scrollable-region-focusable',
];
const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'tab', 'textbox'];
// Seven bars cannot each be 48 points wide. The Day tab and its arrows reach the same days.
const EXEMPT_TARGET_TEST_ID = 'chart-bar';

async function findWcagViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

async function findSmallTargets(page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, locator) =>
    all.or(locator),
  );
  const targets = await controls.evaluateAll((elements) =>
    elements.map((element) => ({
      testId: element.dataset.testid,
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return targets
    .filter(({ testId }) => testId !== EXEMPT_TARGET_TEST_ID)
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target-size: "${name}" is ${width}x${height}`);
}

/** Returns one message for each missing name, wrong role, low contrast and small target. */
async function findAccessibilityViolations(page) {
  return [...(await findWcagViolations(page)), ...(await findSmallTargets(page))];
}

module.exports = { findAccessibilityViolations };
