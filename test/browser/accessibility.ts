import { expect, type Page } from '@playwright/test';

const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
const MIN_TARGET_SIZE_PT = 44;

/** Checks that every control on screen has an accessible name and a target of at least 44 pt. */
export async function expectAccessibleControls(page: Page, screenName: string) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { width, height } = element.getBoundingClientRect();
        return {
          name: element.ariaLabel ?? element.textContent,
          size: Math.round(Math.min(width, height)),
        };
      }),
    );

  expect
    .soft(
      controls.filter(({ name, size }) => !name || size < MIN_TARGET_SIZE_PT),
      screenName,
    )
    .toEqual([]);
}
