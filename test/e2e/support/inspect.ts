import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** The browser has no system text size, so this enlarges every style's type as a phone's setting would. */
export function enlargeText(scale) {
  const insertRule = CSSStyleSheet.prototype.insertRule;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const larger = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_, name, size) => `${name}:${size * scale}px`,
    );
    return insertRule.call(this, larger, index);
  };
}

/** Runs in the page: text that is cut off or sticks out, and controls too small for a thumb. */
function layoutFaults() {
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"], aside, svg');
  const faults = [];
  for (const element of [...document.querySelectorAll('div[dir]')].filter(isShown)) {
    const { left, right } = element.getBoundingClientRect();
    const scrollsSideways = element.closest('[role="radiogroup"]')?.scrollWidth > innerWidth;
    const isCut =
      element.scrollWidth > element.clientWidth + 1 && getComputedStyle(element).textOverflow !== 'ellipsis';
    if (isCut || (!scrollsSideways && (left < 0 || right > innerWidth)))
      faults.push(`Cut off: ${element.textContent}`);
  }
  for (const control of [
    ...document.querySelectorAll('button, input, [role="radio"], [role="checkbox"], [role="tab"]'),
  ].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`Too small: ${control.ariaLabel ?? control.textContent}`);
  }
  return faults;
}

/** Checks the screen as it stands, and keeps a picture of it with the test's output. */
export async function inspect({ page }, testInfo, name) {
  testInfo.annotations.push({ type: 'screen', description: name });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'])
    .analyze();
  await page.screenshot({
    path: testInfo.outputPath(`${String(testInfo.annotations.length).padStart(2, '0')}-${name}.png`),
  });
  // The sheet library's modal takes no label.
  const isTheSheets = ({ id }) => id === 'aria-dialog-name' && name.startsWith('quick-log');
  const faults = violations
    .filter((each) => !isTheSheets(each))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft([...faults, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
}
