import PQueue from 'p-queue';
import { sortByKey } from '../../domain/doors/number';
import { cropOf, printNameOf } from '../../domain/report/pictures';
import type { ReportPart } from '../../domain/report/site-report';
import { stopIfCancelled, type Task } from '../../domain/task';
import type { Wording } from '../../i18n/wording';
import type { Bytes, LocalFile } from '../../ports';
import type { PdfServices } from '../pdf/write-parts';

const CROP_WIDTH_PX = 520;

/** Each takes a worker, with its memory. */
const MADE_AT_ONCE = 3;

/** More than are being made, so that no worker waits while files are found and written. */
const UNDER_WAY = 10;

interface Recipe {
  name: string;
  original: string;
  make: (uri: string) => Promise<Bytes>;
}

function recipesFor({ background, planRenderer }: PdfServices, { entries, plans }: ReportPart): Recipe[] {
  const crops = entries
    .flatMap(({ surveyed }) => cropOf(surveyed?.pin ?? null, plans) ?? [])
    .map(({ name, plan, page, region }): Recipe => ({
      name,
      original: plan.file,
      make: (uri) => planRenderer.render({ uri, page, region, widthPx: CROP_WIDTH_PX, format: 'jpeg' }),
    }));
  const photos = entries
    .flatMap(({ attachments }) => attachments.flatMap(({ photo }) => photo ?? []))
    .map(({ file }) => ({
      name: printNameOf(file),
      original: file,
      make: background.printPhoto,
    }));
  // Loading a sheet is the dear part of a crop, so each sheet's crops come together.
  const recipes = [...sortByKey(crops, ({ name }) => name), ...photos];
  return [...new Map(recipes.map((recipe) => [recipe.name, recipe])).values()];
}

/** Makes the pictures that a part shows, unless an earlier export did. `missing` counts those whose original is gone. */
export async function preparePictures(services: PdfServices, part: ReportPart, { t }: Wording, task: Task) {
  const { files } = services;
  const folder = part.order.id;
  const recipes = recipesFor(services, part);
  const workers = new PQueue({ concurrency: MADE_AT_ONCE });
  let done = 0;

  async function madeAnew({ name, original, make }: Recipe): Promise<LocalFile | null> {
    const source = await files.find(folder, original);
    if (!source) return null;
    const jpeg = await workers.add(() => {
      stopIfCancelled(task);
      return make(source.uri);
    });
    return files.write(folder, name, jpeg);
  }

  async function prepare(recipe: Recipe): Promise<LocalFile | null> {
    stopIfCancelled(task);
    const picture = (await files.find(folder, recipe.name)) ?? (await madeAnew(recipe));
    done += 1;
    task.report({ fraction: done / recipes.length, detail: t('exports.preparing', { done, total: recipes.length }) });
    return picture;
  }

  const queue = new PQueue({ concurrency: UNDER_WAY });
  const prepared = await queue.addAll(recipes.map((recipe) => () => prepare(recipe))).finally(() => queue.clear());
  const pictures = prepared.filter((picture) => picture !== null);
  return { pictures, missing: recipes.length - pictures.length };
}
