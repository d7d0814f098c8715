// One contract for both radios, from the bytes in the air to the link that the screens use.
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createMeterLink } from '../../src/meter/link';
import { fakeBlePlx } from '../../test/support/bluetooth/ble-plx';
import { ALL_METERS, BOSCH_DRILL, DISTO_D2, GLM_50, IR40, PRINTER } from '../../test/support/bluetooth/meters';
import { peripheral } from '../../test/support/bluetooth/peripheral';
import { fakeWebBluetooth } from '../../test/support/bluetooth/web-bluetooth';
import { newTablet } from '../../test/support/tablet';
import { createBrowserRadio } from '../browser/radio';
import { createDeviceRadio } from '../device/radio';
import { createMeterDriver } from './driver';

const [GLM_2271] = GLM_50.sends;
const GLM_2234 = 'c055100608bb0109f90e40000000000000000030';

const deviceRadio = (air) => createDeviceRadio(fakeBlePlx(air), { isGranted: async () => !air.notGranted });
const browserRadio = (air) => createBrowserRadio(fakeWebBluetooth(air));

const seconds = (count) => vi.advanceTimersByTimeAsync(count * 1000);
afterEach(() => void vi.useRealTimers());

async function onSite(radioIn, model) {
  const { store } = await newTablet();
  vi.useFakeTimers();
  const laser = peripheral(model);
  const air = { peripherals: [peripheral(PRINTER), laser] };
  const readings = [];

  async function start() {
    const meter = createMeterDriver(radioIn(air));
    const link = await createMeterLink(meter, store);
    link.onReading((reading) => readings.push(reading));
    return { meter, link };
  }

  const { meter, link } = await start();
  const [found, search] = [[], new AbortController()];
  const choice = meter.search((device) => found.push(device), search.signal);
  await seconds(1);
  search.abort();
  const offered = found.concat((await choice) ?? []);
  void link.connect(offered[0]);
  await seconds(3);
  const lengths = () => readings.map(({ distanceMm }) => distanceMm);
  return { air, laser, meter, link, offered, readings, lengths, start };
}

describe.each([
  ['react-native-ble-plx', deviceRadio],
  ['Web Bluetooth', browserRadio],
])('%s', (_library, radioIn) => {
  test.each(ALL_METERS)('finds only the $id, pairs it and hears it', async (model) => {
    const { laser, link, offered, readings } = await onSite(radioIn, model);
    const [frame, distanceMm] = model.sends;
    expect(offered).toMatchObject([{ id: model.id }]);
    expect(link.state().phase).toBe(model.enabledBy ? 'connected' : 'checking');
    await link.confirm();
    const ts = Date.now();
    laser.send(frame);
    await seconds(1);
    expect(readings).toMatchObject([{ deviceId: model.id, distanceMm, ts }]);
  });

  test('a meter that does not report its edge fills nothing, and is not kept, until the user has checked it', async () => {
    const { laser, link, lengths, start } = await onSite(radioIn, IR40);
    laser.send(IR40.sends[0]);
    expect(link.state().lastReading.distanceMm).toBe(982);
    expect(lengths()).toEqual([]);
    expect((await start()).link.state().phase).toBe('unpaired');
  });

  test('split, joined and repeated frames give each reading once', async () => {
    const { laser, lengths } = await onSite(radioIn, GLM_50);
    for (const part of [GLM_2271.slice(0, 18), `${GLM_2271.slice(18)}c011003a${GLM_2271}c0`, GLM_2234.slice(2)])
      laser.send(part);
    expect(lengths()).toEqual([2271, 2234]);
  });

  describe.each([{ hangs: false }, { hangs: true }])('where a connection out of reach hangs: $hangs', ({ hangs }) => {
    async function droppedOut() {
      const site = await onSite(radioIn, GLM_50);
      site.laser.send(GLM_2271);
      Object.assign(site.laser, { hangs }).leave();
      return site;
    }

    test('a meter that drops out for 10 s comes back by itself, and its last reading does not', async () => {
      const { laser, link, lengths } = await droppedOut();
      await seconds(10);
      expect(link.state().phase).toBe('reconnecting');
      laser.inReach = true;
      await seconds(60);
      expect(link.isConnected()).toBe(true);
      laser.send(GLM_2271);
      laser.send(GLM_2234);
      expect(lengths()).toEqual([2271, 2234]);
    });

    test('a meter that drops out for 40 s is given up at 30 s, and comes back with one tap', async () => {
      const { laser, link, lengths } = await droppedOut();
      await seconds(29.9);
      expect(link.state().phase).toBe('reconnecting');
      await seconds(0.2);
      expect(link.state()).toMatchObject({ phase: 'lost', problem: 'unreachable' });
      await seconds(9.9);
      laser.inReach = true;
      await seconds(60);
      expect(laser.connected).toBe(false);

      void link.connect(link.state().device);
      await seconds(3);
      laser.send(GLM_2234);
      expect(lengths()).toEqual([2271, 2234]);
    });

    test.each([0.01, 0.03, 0.05, 1, 5])(
      'nothing connects after the user disconnects %d s into reconnecting',
      async (s) => {
        const { laser, link, start } = await droppedOut();
        laser.inReach = true;
        await seconds(s);
        await link.disconnect();
        const { attempts } = laser;
        const next = await start();
        await seconds(60);
        expect([link.state().phase, next.link.state().phase]).toEqual(['disconnected', 'disconnected']);
        expect(laser).toMatchObject({ connected: false, attempts });
      },
    );
  });

  test('after reconnecting, a reading comes once and with the edge last known', async () => {
    const { laser, link, readings } = await onSite(radioIn, IR40);
    await link.confirm();
    laser.send(`0007020a1400000000${IR40.sends[0]}`);
    laser.disconnect();
    await seconds(3);
    laser.send(IR40.sends[0]);
    expect(readings.map(({ edge }) => edge)).toEqual(['front', 'front']);
  });

  test('a reading that was still held when the user forgot the meter goes nowhere', async () => {
    const { laser, link, lengths, start } = await onSite(radioIn, DISTO_D2);
    await link.confirm();
    laser.send(DISTO_D2.sends[0]);
    await link.forget();
    await seconds(5);
    expect([lengths(), laser.connected]).toEqual([[], false]);
    expect((await start()).link.state()).toEqual({ phase: 'unpaired', device: null });
  });

  test('a first connection may take 64 s', async () => {
    const { laser, link, offered } = await onSite(radioIn, GLM_50);
    await link.forget();
    laser.leave();
    void link.connect(offered[0]);
    await seconds(64);
    laser.inReach = true;
    await seconds(5);
    expect(link.isConnected()).toBe(true);
  });

  test('a Bosch tool that is no meter is let go at once', async () => {
    const { laser, link } = await onSite(radioIn, BOSCH_DRILL);
    expect(link.state()).toMatchObject({ phase: 'unpaired', problem: 'unsupported' });
    expect(laser).toMatchObject({ connected: false, attempts: 1 });
  });

  test.each(['denied', 'off'])('Bluetooth that is %s is named as the cause', async (problem) => {
    const { air, laser, meter, link } = await onSite(radioIn, GLM_50);
    air[problem] = true;
    await expect(meter.search(vi.fn(), new AbortController().signal)).rejects.toMatchObject({ problem });
    expect(await meter.barrier()).toBe(problem);
    laser.disconnect();
    await seconds(31);
    expect(link.state()).toMatchObject({ phase: 'lost', problem });
  });
});

test.each([
  ['a device connects again', deviceRadio, { phase: 'connected' }],
  ['a browser needs its chooser', browserRadio, { phase: 'lost', problem: 'chooseAgain' }],
])('at the next start the meter is remembered, and %s', async (_outcome, radioIn, state) => {
  const { air, start } = await onSite(radioIn, GLM_50);
  air.peripherals = [peripheral(GLM_50)];
  const { link } = await start();
  await seconds(3);
  expect(link.state()).toMatchObject({ ...state, device: { name: GLM_50.name } });
});

test('a missing grant on Android and a browser without Bluetooth each have their own barrier', async () => {
  expect(await deviceRadio({ notGranted: true }).barrier()).toBe('denied');
  expect(await createBrowserRadio(undefined).barrier()).toBe('noBluetoothInBrowser');
});
