CREATE TABLE `changes` (
	`order_id` text NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`entity_id` text NOT NULL,
	`json` text NOT NULL,
	PRIMARY KEY(`order_id`, `id`),
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `changes_by_entity` ON `changes` (`order_id`,`entity_id`);--> statement-breakpoint
CREATE TABLE `entities` (
	`order_id` text NOT NULL,
	`kind` text NOT NULL,
	`entity_id` text NOT NULL,
	`stage` text,
	`json` text NOT NULL,
	`conflicts` text,
	PRIMARY KEY(`order_id`, `kind`, `entity_id`),
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entities_by_stage` ON `entities` (`stage`,`order_id`);--> statement-breakpoint
CREATE INDEX `entities_in_conflict` ON `entities` (`order_id`) WHERE "entities"."conflicts" is not null;--> statement-breakpoint
CREATE TABLE `orders` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`edited_revision` integer DEFAULT 0 NOT NULL,
	`sent_revision` integer DEFAULT 0 NOT NULL,
	`updated_at` integer NOT NULL,
	`share_code` text,
	`share_expires_at` integer
);
--> statement-breakpoint
CREATE TABLE `plan_text` (
	`order_id` text NOT NULL,
	`file` text NOT NULL,
	`page` integer NOT NULL,
	`json` text NOT NULL,
	PRIMARY KEY(`order_id`, `file`, `page`),
	FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
