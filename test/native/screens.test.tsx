import { afterAll, expect, test } from '@jest/globals';
import { act, configure, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Dimensions } from 'react-native';
import { createDevicePorts } from '../../adapters/device/ports';
import { callPage } from '../../adapters/engine/bridge';
import { enginePorts } from '../../adapters/engine/ports';
import { createPretendMeter } from '../../dev/meter/pretend-meter';
import { createNodeFiles } from '../../dev/node/files';
import { openMemorySql } from '../../dev/node/sql';
import { loadSampleOrder } from '../../dev/sample/load';
import { App } from '../../src/App';
import { unwatched } from '../../src/domain/task';
import { startServices } from '../../src/services';

configure({ asyncUtilTimeout: 20_000 });

const folder = mkdtempSync(join(tmpdir(), 'native-'));
let page;
afterAll(() => {
  page?.kill();
  rmSync(folder, { recursive: true });
});

/** The device's bridge, to a process in the WebView's place. */
const engine = enginePorts(
  callPage(({ onMessage, onGone }) => {
    page = fork('test/native/engine-page.ts', { execArgv: ['--import', 'tsx'] })
      .on('message', onMessage)
      .on('exit', onGone);
    return { runScript: (script) => page.send(script), close: () => page.kill() };
  }),
);

/** The device root on real SQLite and the real engine, with four doors on one plan. */
async function start({ width, height }) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  const device = createDevicePorts();
  const sql = await openMemorySql();
  const files = createNodeFiles(folder);
  const pretend = createPretendMeter(device.meter);
  const shared = [];
  const ports = {
    ...device,
    ...engine,
    files,
    openSql: async () => sql,
    meter: pretend.meter,
    newId: randomUUID,
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    exchange: { share: async (file) => shared.push(Buffer.from(await files.read(file)).toString()) },
  };
  await loadSampleOrder(await startServices(ports), { storeys: 1, doors: 4 }, unwatched);
  await renderAsync(<App ports={ports} />);
  return { shared, shoot: (valueMm) => act(async () => pretend.shoot(valueMm, 'rear')) };
}

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const pressText = async (words) => fireEvent.press((await screen.findAllByText(words))[0]);
const sees = async (words) => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

/** Nothing has a size under Node until it is told one. */
function layOut() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout))
    fireEvent(view, 'layout', {
      persist: () => undefined,
      nativeEvent: { layout: { x: 0, y: 0, width: 700, height: 700 } },
    });
}

test('on a phone, a door is measured by laser and keypad, and reaches the share sheet', async () => {
  const { shoot, shared } = await start({ width: 360, height: 740 });
  await pressText('Devices');
  await press('Search for meters');
  await press('Pair Stand-in laser');
  await sees('Disconnect');
  await pressText('Orders');
  await pressText('Health centre');
  await press('T-0.01, Unmeasured');
  await screen.findByRole('radio', { name: 'Width: empty', checked: true });
  await shoot(1025);
  await sees('Warning, incomplete');
  await screen.findByRole('radio', { name: 'Height: empty', checked: true });
  for (const key of ['Manual', '2', '1', '3', '7', 'Save']) await press(key);
  await sees('2137');
  for (const name of ['Back', 'Export', 'Share']) await press(name);
  await waitFor(() => expect(shared[0]).toMatch(/T-0\.01;.*;1025;2137;/));
});

test('on a tablet, each screen of an order shows', async () => {
  await start({ width: 1180, height: 820 });
  await pressText('Settings');
  await sees('Handover server');
  await pressText('Orders');
  await pressText('Health centre');
  await sees('T-0.04');
  await waitFor(() => {
    layOut();
    expect(screen.getAllByRole('button', { name: 'T-0.04, Unmeasured' })).toHaveLength(2);
  });

  for (const words of ['Route', 'Plan route', 'T-0.02']) await pressText(words);
  await sees('Next: T-0.02');
  await press('Reorder');
  await press('Move T-0.02 down');
  await pressText('Report');
  await sees('Add note');
  await pressText('Plans');
  await sees('4 of 4 placed');

  for (const [opener, words] of [
    ['Review pins', 'No pin (0)'],
    ['Size check', 'No differences'],
    ['Export', 'Plan PDF'],
    ['Hand over', 'Save as file'],
  ]) {
    await pressText(opener);
    await sees(words);
    await press('Back');
  }
});
