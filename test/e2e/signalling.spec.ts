// Real peer connections and the app's own negotiation, over a transport that does its worst.
import path from 'node:path';
import { build } from 'esbuild';
import { expect, test } from '../support/browser/fixtures';

test('shuffled, delayed and duplicated signalling still connects', async ({
  open,
}) => {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, '../support/browser/unrulyCall.ts')],
    bundle: true,
    write: false,
  });
  const page = await open();
  await page.addScriptTag({ content: outputFiles[0].text });

  for (const seed of [1, 2, 3]) {
    await page.evaluate(value => window.startUnrulyCall(value), seed);
    await expect
      .poll(() => page.evaluate(() => window.unrulyCall.workingLinks()))
      .toBe(6);
    const { overtaken, errors } = await page.evaluate(() =>
      window.unrulyCall.end(),
    );
    expect(overtaken, 'signals that arrived after a later one').toBeGreaterThan(
      0,
    );
    expect(errors).toEqual([]);
  }
});
