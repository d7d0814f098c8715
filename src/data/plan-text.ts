import { and, eq } from 'drizzle-orm';
import { planText } from './schema';
import type { Store } from './store';

type PageKey = Omit<typeof planText.$inferSelect, 'json'>;

/** A page's `PageText` as JSON. Only the background worker parses it. */
export async function readPlanText({ db }: Store, { orderId, file, page }: PageKey): Promise<string | undefined> {
  const [row] = await db.read((tx) =>
    tx
      .select({ json: planText.json })
      .from(planText)
      .where(and(eq(planText.orderId, orderId), eq(planText.file, file), eq(planText.page, page))),
  );
  return row?.json;
}

export async function savePlanText({ db }: Store, key: PageKey, json: string): Promise<void> {
  await db.write((tx) =>
    tx
      .insert(planText)
      .values({ ...key, json })
      .onConflictDoNothing(),
  );
}
