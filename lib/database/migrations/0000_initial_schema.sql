CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`memo_key` integer NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`file_uri` text NOT NULL,
	`poster_uri` text,
	`source_uri` text,
	`file_name` text,
	`mime` text NOT NULL,
	`bytes` integer NOT NULL,
	`width` integer,
	`height` integer,
	`duration_ms` integer,
	`sort_index` integer NOT NULL,
	`created_at` integer NOT NULL,
	`recognized_lines` text,
	`original_uri` text,
	`recognition_attempt_count` integer DEFAULT 0 NOT NULL,
	`captured_at` text,
	`captured_utc_offset_minutes` integer,
	`captured_lat` real,
	`captured_lng` real,
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "attachments_kind" CHECK("attachments"."kind" in ('image', 'drawing', 'video', 'audio', 'pdf', 'usdz')),
	CONSTRAINT "attachments_status" CHECK("attachments"."status" in ('writing', 'ready', 'failed')),
	CONSTRAINT "attachments_bytes_range" CHECK("attachments"."bytes" >= 0)
);
--> statement-breakpoint
CREATE INDEX `attachments_memo` ON `attachments` (`memo_key`,`sort_index`);--> statement-breakpoint
CREATE INDEX `attachments_status` ON `attachments` (`status`);--> statement-breakpoint
CREATE INDEX `attachments_original` ON `attachments` (`created_at`) WHERE original_uri is not null;--> statement-breakpoint
CREATE TABLE `pending_file_deletions` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `memo_contents` (
	`memo_key` integer PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `memos` (
	`key` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`template` text NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`content_excerpt` text DEFAULT '' NOT NULL,
	`event_at` integer NOT NULL,
	`event_utc_offset_minutes` integer NOT NULL,
	`event_date` text NOT NULL,
	`lat` real,
	`lng` real,
	`place_label` text,
	`pinned_at` integer DEFAULT 0 NOT NULL,
	`is_provisional` integer DEFAULT false NOT NULL,
	`import_key` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	CONSTRAINT "memos_template" CHECK("memos"."template" in ('idea', 'finance', 'diary', 'general', 'cycle')),
	CONSTRAINT "memos_title_length" CHECK(length("memos"."title") between 0 and 200),
	CONSTRAINT "memos_event_date_format" CHECK("memos"."event_date" is date("memos"."event_date")),
	CONSTRAINT "memos_utc_offset_range" CHECK("memos"."event_utc_offset_minutes" between -1080 and 1080),
	CONSTRAINT "memos_lat_range" CHECK("memos"."lat" between -90 and 90),
	CONSTRAINT "memos_lng_range" CHECK("memos"."lng" between -180 and 180),
	CONSTRAINT "memos_coordinate_pair" CHECK(("memos"."lat" is null) = ("memos"."lng" is null)),
	CONSTRAINT "memos_pinned_at_range" CHECK("memos"."pinned_at" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `memos_id_unique` ON `memos` (`id`);--> statement-breakpoint
CREATE INDEX `memos_list_order` ON `memos` (`pinned_at`,`event_at`,`key`,`event_date`,`template`);--> statement-breakpoint
CREATE INDEX `memos_event_date` ON `memos` (`event_date`,`template`);--> statement-breakpoint
CREATE INDEX `memos_coordinates` ON `memos` (`lat`,`lng`,`template`) WHERE lat is not null;--> statement-breakpoint
CREATE INDEX `memos_cycle` ON `memos` (`template`) WHERE template = 'cycle';--> statement-breakpoint
CREATE INDEX `memos_provisional` ON `memos` (`is_provisional`) WHERE is_provisional = 1;--> statement-breakpoint
CREATE UNIQUE INDEX `memos_import_key` ON `memos` (`import_key`) WHERE import_key is not null;--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`category` text,
	`normalized_category` text,
	`currency` text NOT NULL,
	`limit_minor` integer NOT NULL,
	CONSTRAINT "budgets_category_length" CHECK(length("budgets"."category") between 1 and 40),
	CONSTRAINT "budgets_currency" CHECK("budgets"."currency" glob '[A-Z][A-Z][A-Z]'),
	CONSTRAINT "budgets_limit" CHECK(typeof("budgets"."limit_minor") = 'integer' and "budgets"."limit_minor" between 1 and 999999999999)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `budgets_category` ON `budgets` (`currency`,`normalized_category`);--> statement-breakpoint
CREATE UNIQUE INDEX `budgets_overall` ON `budgets` (`currency`) WHERE normalized_category is null;--> statement-breakpoint
CREATE TABLE `money_entries` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`memo_key` integer NOT NULL,
	`direction` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`category` text NOT NULL,
	`normalized_category` text NOT NULL,
	`occurred_on` text NOT NULL,
	`has_custom_date` integer NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "money_entries_direction" CHECK("money_entries"."direction" in ('expense', 'income')),
	CONSTRAINT "money_entries_amount" CHECK(typeof("money_entries"."amount_minor") = 'integer' and "money_entries"."amount_minor" between 1 and 999999999999),
	CONSTRAINT "money_entries_currency" CHECK("money_entries"."currency" glob '[A-Z][A-Z][A-Z]'),
	CONSTRAINT "money_entries_category_length" CHECK(length("money_entries"."category") between 0 and 40),
	CONSTRAINT "money_entries_occurred_on_format" CHECK("money_entries"."occurred_on" is date("money_entries"."occurred_on")),
	CONSTRAINT "money_entries_note_length" CHECK(length("money_entries"."note") between 0 and 200)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `money_entries_id_unique` ON `money_entries` (`id`);--> statement-breakpoint
CREATE INDEX `money_entries_memo` ON `money_entries` (`memo_key`);--> statement-breakpoint
CREATE INDEX `money_entries_period` ON `money_entries` (`occurred_on`,`currency`,`direction`,`normalized_category`,`amount_minor`,`memo_key`);--> statement-breakpoint
CREATE INDEX `money_entries_category` ON `money_entries` (`normalized_category`);--> statement-breakpoint
CREATE TABLE `content_revisions` (
	`id` text PRIMARY KEY NOT NULL,
	`memo_key` integer NOT NULL,
	`created_at` integer NOT NULL,
	`content` text NOT NULL,
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `content_revisions_memo` ON `content_revisions` (`memo_key`,`created_at`);--> statement-breakpoint
CREATE TABLE `cycle_completions` (
	`memo_key` integer NOT NULL,
	`done_on` text NOT NULL,
	PRIMARY KEY(`memo_key`, `done_on`),
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "cycle_completions_done_on_format" CHECK("cycle_completions"."done_on" is date("cycle_completions"."done_on"))
);
--> statement-breakpoint
CREATE TABLE `recurrence_snapshots` (
	`memo_key` integer NOT NULL,
	`replaced_on` text NOT NULL,
	`recurrences` text NOT NULL,
	PRIMARY KEY(`memo_key`, `replaced_on`),
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "recurrence_snapshots_replaced_on_format" CHECK("recurrence_snapshots"."replaced_on" is date("recurrence_snapshots"."replaced_on"))
);
--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`memo_key` integer NOT NULL,
	`repeat` text NOT NULL,
	`fire_at` integer NOT NULL,
	`start_date` text NOT NULL,
	`minute_of_day` integer NOT NULL,
	`weekdays` text,
	`notification_ids` text NOT NULL,
	`enabled` integer NOT NULL,
	`last_done_on` text,
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "schedules_repeat" CHECK("schedules"."repeat" in ('none', 'daily', 'weekly', 'monthly')),
	CONSTRAINT "schedules_start_date_format" CHECK("schedules"."start_date" is date("schedules"."start_date")),
	CONSTRAINT "schedules_minute_of_day_range" CHECK("schedules"."minute_of_day" between 0 and 1439),
	CONSTRAINT "schedules_last_done_on_format" CHECK("schedules"."last_done_on" is date("schedules"."last_done_on"))
);
--> statement-breakpoint
CREATE INDEX `schedules_memo` ON `schedules` (`memo_key`);--> statement-breakpoint
CREATE INDEX `schedules_upcoming` ON `schedules` (`repeat`,`fire_at`);--> statement-breakpoint
CREATE INDEX `schedules_pending` ON `schedules` (`id`) WHERE notification_ids <> '[]';--> statement-breakpoint
CREATE TABLE `memo_search_texts` (
	`memo_key` integer PRIMARY KEY NOT NULL,
	`indexed_text` text NOT NULL,
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `search_words` (
	`key` integer PRIMARY KEY NOT NULL,
	`word` text NOT NULL,
	`reference_count` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `search_words_word_unique` ON `search_words` (`word`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` integer PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`week_start` integer NOT NULL,
	`default_template` text DEFAULT 'general' NOT NULL,
	`theme` text DEFAULT 'system' NOT NULL,
	`language` text,
	`is_lock_enabled` integer DEFAULT false NOT NULL,
	`last_backup_at` integer,
	CONSTRAINT "settings_single_row" CHECK("settings"."key" between 1 and 1),
	CONSTRAINT "settings_currency" CHECK("settings"."currency" glob '[A-Z][A-Z][A-Z]'),
	CONSTRAINT "settings_week_start_range" CHECK("settings"."week_start" between 0 and 6),
	CONSTRAINT "settings_default_template" CHECK("settings"."default_template" in ('idea', 'finance', 'diary', 'general', 'cycle')),
	CONSTRAINT "settings_theme" CHECK("settings"."theme" in ('system', 'light', 'dark'))
);
--> statement-breakpoint
CREATE TABLE `memo_tags` (
	`memo_key` integer NOT NULL,
	`tag_id` text NOT NULL,
	PRIMARY KEY(`memo_key`, `tag_id`),
	FOREIGN KEY (`memo_key`) REFERENCES `memos`(`key`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`tag_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `memo_tags_tag` ON `memo_tags` (`tag_id`,`memo_key`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`normalized_name` text NOT NULL,
	`parent_id` text,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`parent_id`) REFERENCES `tags`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "tags_name_length" CHECK(length("tags"."name") between 1 and 40),
	CONSTRAINT "tags_parent_differs" CHECK("tags"."parent_id" <> "tags"."id")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_sibling_name` ON `tags` (`parent_id`,`normalized_name`);--> statement-breakpoint
CREATE UNIQUE INDEX `tags_root_name` ON `tags` (`normalized_name`) WHERE parent_id is null;--> statement-breakpoint
CREATE VIRTUAL TABLE `search_word_index` USING fts5(
	word,
	content = '',
	columnsize = 0,
	tokenize = 'trigram case_sensitive 1'
);
--> statement-breakpoint
CREATE TRIGGER `search_words_insert` AFTER INSERT ON `search_words` BEGIN
	INSERT INTO search_word_index (rowid, word) VALUES (new.key, new.word);
END;
--> statement-breakpoint
CREATE TRIGGER `search_words_release` AFTER UPDATE ON `search_words`
WHEN new.reference_count = 0 BEGIN
	INSERT INTO search_word_index (search_word_index, rowid, word) VALUES ('delete', old.key, old.word);
	DELETE FROM search_words WHERE key = old.key;
END;
--> statement-breakpoint
CREATE VIRTUAL TABLE `memo_search_index` USING fts5(
	indexed_text,
	content = '',
	contentless_delete = 1,
	tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\]^_`{|}~'"
);
--> statement-breakpoint
CREATE TRIGGER `memo_search_texts_insert` AFTER INSERT ON `memo_search_texts` BEGIN
	INSERT INTO memo_search_index (rowid, indexed_text) VALUES (new.memo_key, new.indexed_text);
END;
--> statement-breakpoint
CREATE TRIGGER `memo_search_texts_update` AFTER UPDATE ON `memo_search_texts` BEGIN
	UPDATE memo_search_index SET indexed_text = new.indexed_text WHERE rowid = new.memo_key;
END;
--> statement-breakpoint
CREATE TRIGGER `memo_search_texts_delete` AFTER DELETE ON `memo_search_texts` BEGIN
	DELETE FROM memo_search_index WHERE rowid = old.memo_key;
END;
--> statement-breakpoint
CREATE TRIGGER `attachments_delete` AFTER DELETE ON `attachments` BEGIN
	INSERT OR IGNORE INTO pending_file_deletions (path)
	SELECT path FROM (SELECT old.file_uri AS path UNION SELECT old.poster_uri UNION SELECT old.original_uri)
	WHERE path IS NOT NULL;
END;
--> statement-breakpoint
CREATE TRIGGER `attachments_release_original` AFTER UPDATE OF original_uri ON `attachments`
WHEN old.original_uri IS NOT NULL AND new.original_uri IS NULL BEGIN
	INSERT OR IGNORE INTO pending_file_deletions (path) VALUES (old.original_uri);
END;
--> statement-breakpoint
CREATE TRIGGER `attachments_insert` AFTER INSERT ON `attachments` BEGIN
	DELETE FROM pending_file_deletions WHERE path IN (new.file_uri, new.poster_uri, new.original_uri);
END;
