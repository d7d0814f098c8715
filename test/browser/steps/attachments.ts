import { expect } from '@playwright/test';
import sharp from 'sharp';
import { button, dialog, pickFile } from './orders';

/** A JPEG of one colour, for `addPhoto`. */
export async function plainPhoto(background, { width = 800, height = 600 } = {}) {
  const picture = sharp({ create: { width, height, channels: 3, background } });
  return { name: 'photo.jpg', content: await picture.jpeg().toBuffer() };
}

export const photoButtons = (page) => page.getByRole('button', { name: 'Open photo: ' });

/** On a phone the Report view shows its general part only when asked. */
async function showAttachments(page) {
  const general = page.getByRole('radio', { name: /^General \(/ });
  await expect(general.or(button(page, 'Add note')).first()).toBeVisible();
  if (await general.isVisible()) await general.click();
}

/** Adds a path or `{ name, content }`: to the order in the Report view, or to the door on the Position screen. */
export async function addPhoto(page, file) {
  await showAttachments(page);
  const before = await photoButtons(page).count();
  const picked = typeof file === 'string' ? file : { mimeType: 'image/jpeg', ...file };
  await pickFile(page, button(page, 'Choose photo'), picked);
  await expect(photoButtons(page)).toHaveCount(before + 1);
}

/** As `addPhoto`. */
export async function addNote(page, words) {
  await showAttachments(page);
  await button(page, 'Add note').click();
  await dialog(page).getByRole('textbox', { name: 'Note' }).fill(words);
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

/** On the Position screen. */
export async function reportDoor(page, words, { issue = false } = {}) {
  await page.getByRole('checkbox', { name: 'Report this door' }).click();
  if (issue) await page.getByRole('checkbox', { name: 'Flag an issue' }).click();
  await page.getByRole('textbox', { name: 'Report text' }).fill(words);
}
