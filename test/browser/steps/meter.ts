// These need the dev root.
import { expect } from '@playwright/test';
import { button } from './orders';

export const standIn = (page) => page.getByRole('region', { name: 'Stand-in meter' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** As on a real meter, its buttons work whatever dialog or toast the app shows. */
const press = (control) => control.dispatchEvent('click');

async function inUnfoldedPanel(page, role, name) {
  const panel = standIn(page);
  await press(button(panel, 'Unfold'));
  await press(panel.getByRole(role, { name }));
  await press(button(panel, 'Fold'));
}

/** From the Orders tab, and back to it. */
export async function pairMeter(page) {
  await openTab(page, 'Devices');
  await button(page, 'Search for meters').click();
  await button(page, 'Pair Stand-in laser').click();
  await expect(button(page, 'Disconnect')).toBeVisible();
  await openTab(page, 'Orders');
}

export async function shoot(page, mm, { edge = 'rear' } = {}) {
  await standIn(page).getByRole('textbox').fill(String(mm));
  await standIn(page).getByRole('textbox').blur();
  if (edge === 'rear') await press(button(standIn(page), 'Shoot'));
  else await inUnfoldedPanel(page, 'button', 'Front-edge shot');
}

/** Flips "Out of reach", "Deny permission", "Switch Bluetooth off", "Tell no edge" or "Use real Bluetooth". */
export const flipStandIn = (page, name) => inUnfoldedPanel(page, 'checkbox', name);
