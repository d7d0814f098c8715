import { isNotNull } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Kind } from '../domain/merge/change';
import type { Stage } from '../domain/order/progress';

/** What only this tablet knows of an order. Nothing in this table is handed over. */
export const orders = sqliteTable('orders', {
  id: text().primaryKey(),
  /** How many changes the order holds. */
  revision: integer().notNull().default(0),
  /** The revision after the last change that was made here, and the last one that left here. */
  editedRevision: integer('edited_revision').notNull().default(0),
  sentRevision: integer('sent_revision').notNull().default(0),
  updatedAt: integer('updated_at').notNull(),
  shareCode: text('share_code'),
  shareExpiresAt: integer('share_expires_at'),
});

const orderId = () =>
  text('order_id')
    .notNull()
    .references(() => orders.id, { onDelete: 'cascade' });

const entityRef = () => ({ kind: text().$type<Kind>().notNull(), entityId: text('entity_id').notNull() });

/** The truth: every change ever made to an order. Rows are added and never altered. */
export const changes = sqliteTable(
  'changes',
  { orderId: orderId(), id: text().notNull(), ...entityRef(), json: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.orderId, table.id] }),
    index('changes_by_entity').on(table.orderId, table.entityId),
  ],
);

/** What screens read: each living entity's projection, kept up in the transaction that adds its changes. */
export const entities = sqliteTable(
  'entities',
  {
    orderId: orderId(),
    ...entityRef(),
    /** Of a door, so that the list of orders can count without reading every door. */
    stage: text().$type<Stage>(),
    json: text().notNull(),
    /** Null where there are none. */
    conflicts: text(),
  },
  (table) => [
    primaryKey({ columns: [table.orderId, table.kind, table.entityId] }),
    index('entities_by_stage').on(table.stage, table.orderId),
    index('entities_in_conflict').on(table.orderId).where(isNotNull(table.conflicts)),
  ],
);

/** A plan's text, a row for each page. It can be read again from the PDF, so it is not handed over. */
export const planText = sqliteTable(
  'plan_text',
  { orderId: orderId(), file: text().notNull(), page: integer().notNull(), json: text().notNull() },
  (table) => [primaryKey({ columns: [table.orderId, table.file, table.page] })],
);

/** The settings, and what else this tablet remembers. */
export const preferences = sqliteTable('preferences', { key: text().primaryKey(), json: text().notNull() });
