import type { Page } from '@playwright/test';

import type { TestMember } from '../../server/testing';

export type Step = (page: Page) => Promise<unknown>;

/** A screen in one state. It is reached once for each language, so its steps must bear repeating. */
export interface View {
  name: string;
  as: TestMember | null;
  /** An address, relative to the app's. */
  at: string;
  steps: Step[];
  before?: Step;
  /** Brings what matters into the picture, at each size. */
  scroll?: Step;
  /** Its placeholders are what it shows, so they are not waited out. */
  isLoading?: boolean;
}

export function view(name: string, as: View['as'], at: string, ...steps: Step[]): View {
  return { name, as, at, steps };
}

type Role = Parameters<Page['getByRole']>[0];

/** Names are patterns that match in both languages. The last match is the one in front. */
export function press(name: RegExp, role: Role = 'button'): Step {
  return (page) => page.getByRole(role, { name }).last().click();
}

export function type(text: string, role: Role = 'textbox'): Step {
  return (page) => page.getByRole(role).last().fill(text);
}

export const scrollToEnd: Step = (page) =>
  page.locator('body, body *').evaluateAll((elements) => {
    const scrollers = elements.filter((each) =>
      /auto|scroll/.test(getComputedStyle(each).overflowY),
    );
    for (const scroller of scrollers) scroller.scrollTop = scroller.scrollHeight;
  });

export function showing(heading: RegExp): Step {
  return (page) =>
    page.getByRole('heading', { name: heading }).evaluate((title) => title.scrollIntoView());
}

export const goOffline: Step = (page) => page.context().setOffline(true);

export function answering(address: string, how: 'never' | 'badly'): Step {
  return (page) =>
    page.route(
      ({ pathname }) => pathname === address,
      (route) => how === 'badly' && route.fulfill({ status: 500 }),
    );
}

/** The top of a screen that scrolls, and its end. */
export function bothEnds(top: View): View[] {
  return [top, { ...top, name: `${top.name}-end`, scroll: scrollToEnd }];
}
