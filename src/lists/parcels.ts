import { stopIfCancelled, type Task } from '../domain/task';

/**
 * Rows on their way to or from the worker, as JSON. Copying 50,000 rows in one message would hold
 * the UI thread; a text is copied at once, and the thread is free between one parcel and the next.
 */
export type Parcel<Item> = string & { readonly holds?: Item };

export const ROWS_PER_PARCEL = 250;

export function pack<Item>(items: Item[]): Parcel<Item> {
  return JSON.stringify(items);
}

export function unpack<Item>(parcel: Parcel<Item>): Item[] {
  return JSON.parse(parcel) as Item[];
}

/** Lets the screen draw and the user cancel. */
export async function giveWay(task: Pick<Task, 'signal'>): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve));
  stopIfCancelled(task);
}
