import { expect, test } from '@playwright/test';
import { cpSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { callPage } from '../../adapters/engine/bridge';
import { enginePorts } from '../../adapters/engine/ports';
import { makeBuilding } from '../../dev/sample/building';
import { drawPlan } from '../../dev/sample/drawing';
import { WHOLE_PAGE } from '../../src/domain/viewer/page';
import { chromiumPath } from '../support/chromium';

test.use({ launchOptions: { executablePath: chromiumPath(), args: ['--allow-file-access-from-files'] } });

/** A tab in the part of the device's WebView. */
function openTab(context, address, { onMessage, onGone }) {
  const opening = context.newPage().then(async (tab) => {
    tab.on('close', onGone);
    await tab.exposeFunction('toApp', onMessage);
    await tab.addInitScript(() => (window.ReactNativeWebView = { postMessage: (text) => window.toApp(text) }));
    await tab.goto(address);
    return tab;
  });
  return {
    runScript: (script) => void opening.then((tab) => tab.evaluate(script)).catch(onGone),
    close: () => opening.then((tab) => tab.close()),
  };
}

test("the engine's device page reads and renders a plan from file://, and restarts", async ({ context }, info) => {
  const uriOf = (name) => pathToFileURL(info.outputPath(name)).href;
  cpSync('adapters/device/build', info.outputPath('engine'), { recursive: true });
  writeFileSync(info.outputPath('Erdgeschoß #1.pdf'), await drawPlan(makeBuilding({ storeys: 2, doors: 12 })));
  const uri = uriOf('Erdgeschoß #1.pdf');
  const { planText, planRenderer } = enginePorts(
    callPage((events) => openTab(context, uriOf('engine/engine.html'), events)),
  );

  const pages = await Promise.all([1, 2].map((page) => planText.readPage(uri, page)));
  expect(pages[0].phrases).toContainEqual(expect.objectContaining({ text: 'T-0.03' }));
  expect(pages[1].phrases).toContainEqual(expect.objectContaining({ text: 'T-1.03' }));

  const image = sharp(await planRenderer.render({ uri, page: 2, region: WHOLE_PAGE, widthPx: 800, format: 'png' }));
  expect(await image.metadata()).toMatchObject({ format: 'png', width: 800 });
  const [{ min, mean }] = (await image.stats()).channels;
  expect(min).toBeLessThan(60);
  expect(mean).toBeGreaterThan(200);

  await expect(planText.pageSizes(uriOf('gone.pdf'))).rejects.toMatchObject({ code: 'fileMissing' });

  const [tab] = context.pages();
  await tab.evaluate(() => (window.fromApp = () => undefined));
  const unanswered = expect(planText.pageSizes(uri)).rejects.toMatchObject({ code: 'engineStopped' });
  await tab.close();
  await unanswered;
  expect(await planText.pageSizes(uri)).toHaveLength(2);
});
