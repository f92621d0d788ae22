// `npm run gallery -- [name…]` photographs every screen in each size, theme and language.
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { program } from 'commander';
import pLimit from 'p-limit';

import { findChromium } from '../server/testing/programs';
import { saveContactSheet } from './contact-sheet';
import { photograph } from './photograph';
import { setStage } from './stage';
import { listViews } from './views';
import type { View } from './views/view';

const FOLDER = path.join('.cache', 'gallery');

async function run(names: string[], { quick }: { quick: boolean }): Promise<void> {
  const stage = await setStage();
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu'],
  });
  const inTurn = pLimit(availableParallelism());
  const wanted = listViews(stage).filter(
    ({ name }) => names.length === 0 || names.some((start) => name.startsWith(start)),
  );

  const review = async (view: View): Promise<void> => {
    const faults = new Set<string>();
    try {
      const shots = await photograph(browser, stage, view, quick);
      await saveContactSheet(path.join(FOLDER, `${view.name}.png`), shots);
      for (const fault of shots.flatMap((shot) => shot.faults)) faults.add(fault);
    } catch (error) {
      faults.add(String(error));
    }
    console.log([`${faults.size ? '✗' : '✓'} ${view.name}`, ...faults].join('\n    '));
    if (faults.size) process.exitCode = 1;
  };
  await Promise.all(wanted.map((view) => inTurn(review, view)));

  await browser.close();
  await stage.shop.close();
  console.log(`The pictures of ${wanted.length} views are in ${FOLDER}`);
}

await program
  .name('npm run gallery --')
  .argument('[name...]', 'only the views whose names start so')
  .option('--quick', 'only 390×844 and Korean, with faults looked for in one picture a view', false)
  .action(run)
  .parseAsync();
