CREATE TABLE `activity` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`subjectId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `activity_date_idx` ON `activity` (`date`);--> statement-breakpoint
CREATE INDEX `activity_kind_idx` ON `activity` (`kind`,`subjectId`);--> statement-breakpoint
CREATE TABLE `alert` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`itemId` text NOT NULL,
	`itemName` text NOT NULL,
	`kind` text NOT NULL,
	`oldPrice` integer NOT NULL,
	`newPrice` integer NOT NULL,
	`priceType` text NOT NULL,
	`inflationWarning` text,
	`createdAt` text NOT NULL,
	`read` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `watch_state` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`baselinePrice` integer,
	`baselinePriceType` text,
	`lastAlertAt` text,
	`isTargetAnnounced` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `watched_item` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`itemName` text NOT NULL,
	`addedAt` text NOT NULL,
	`targetPrice` integer,
	`targetDirection` text
);
--> statement-breakpoint
CREATE TABLE `coach_advice` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`body` text NOT NULL,
	`createdAt` text NOT NULL,
	`regenCountToday` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `coach_advice_kind_date_idx` ON `coach_advice` (`kind`,`date`);--> statement-breakpoint
CREATE TABLE `dna_profile` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`answers` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `balance_change` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`kind` text NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `checklist_tick` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `earning_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`month` text NOT NULL,
	`amount` integer NOT NULL,
	`source` text NOT NULL,
	`isAfterFees` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `modification_clock` (
	`id` integer PRIMARY KEY NOT NULL,
	`lastModifiedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `query_cache` (
	`key` text PRIMARY KEY NOT NULL,
	`storedAt` integer NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstone` (
	`tableName` text NOT NULL,
	`id` text NOT NULL,
	`modifiedAt` integer NOT NULL,
	PRIMARY KEY(`tableName`, `id`)
);
--> statement-breakpoint
CREATE TABLE `saved_game` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`placeId` text NOT NULL,
	`name` text NOT NULL,
	`genre` text NOT NULL,
	`savedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `achievement_unlock` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`unlockedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mission_state` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`date` text NOT NULL,
	`missionId` text NOT NULL,
	`done` integer NOT NULL,
	`coins` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `offer_claim` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`date` text NOT NULL,
	`offerId` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `friend` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`name` text NOT NULL,
	`note` text,
	`addedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `play_session` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`universeId` text,
	`gameName` text NOT NULL,
	`genre` text NOT NULL,
	`minutes` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `play_session_date_idx` ON `play_session` (`date`);--> statement-breakpoint
CREATE TABLE `setting` (
	`id` text PRIMARY KEY NOT NULL,
	`modifiedAt` integer NOT NULL,
	`value` text NOT NULL
);
