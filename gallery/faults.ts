import type { Page } from '@playwright/test';

import { accessibilityFaults } from '../e2e/support/accessibility';

const TOUCH_TARGET = 44;
const TARGETS = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'textbox'] as const;

async function smallTargets(page: Page): Promise<string[]> {
  const targets = TARGETS.map((role) => page.getByRole(role)).reduce((all, each) => all.or(each));
  const measured = await targets.evaluateAll((elements) =>
    elements
      // Those that are clipped away are for screen readers alone.
      .filter((element) => getComputedStyle(element).clipPath === 'none')
      .map((element) => {
        const { width, height } = element.getBoundingClientRect();
        return {
          name: element.ariaLabel ?? element.textContent,
          side: Math.round(Math.min(width, height)),
        };
      }),
  );
  return measured
    .filter(({ side }) => side > 0 && side < TOUCH_TARGET)
    .map(({ name, side }) => `small target: "${name}" is ${side} px`);
}

/** What a program can tell is wrong with a screen. The rest takes a look at its picture. */
export async function findFaults(page: Page): Promise<string[]> {
  return [...(await accessibilityFaults(page)), ...(await smallTargets(page))];
}
