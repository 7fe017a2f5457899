ALTER TABLE `films` ADD `aspect_ratio` real;--> statement-breakpoint
ALTER TABLE `films` ADD `still_path` text;--> statement-breakpoint
ALTER TABLE `films` ADD `subtitle_mode` text;--> statement-breakpoint
ALTER TABLE `films` ADD `is_audio_only` integer DEFAULT false NOT NULL;--> statement-breakpoint

ALTER TABLE `lap_sessions` ADD `voiding_jumps` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
UPDATE `lap_sessions` SET `voiding_jumps` = '[' || `voiding_jump` || ']' WHERE `voiding_jump` IS NOT NULL;--> statement-breakpoint
ALTER TABLE `lap_sessions` DROP COLUMN `voiding_jump`;--> statement-breakpoint

ALTER TABLE `subtitle_files` ADD `sync_status` text DEFAULT 'unchecked' NOT NULL;--> statement-breakpoint
ALTER TABLE `subtitle_files` ADD `manual_timing` text DEFAULT '{"rate":1,"offsetMs":0}' NOT NULL;--> statement-breakpoint
UPDATE `subtitle_files` SET `sync_status` = iif(`is_matched`, 'matched', 'manual')
WHERE `timing` ->> 'rate' != 1 OR `timing` ->> 'offsetMs' != 0;--> statement-breakpoint
-- A native file's timing led to the English file's times, and now leads to the film's.
UPDATE `subtitle_files` AS `native` SET `timing` = json_object(
	'rate', (`native`.`timing` ->> 'rate') * (`english`.`timing` ->> 'rate'),
	'offsetMs', (`native`.`timing` ->> 'offsetMs') * (`english`.`timing` ->> 'rate') + (`english`.`timing` ->> 'offsetMs')
)
FROM `films` JOIN `subtitle_files` AS `english` ON `english`.`id` = `films`.`english_subtitle_id`
WHERE `native`.`id` = `films`.`native_subtitle_id`;--> statement-breakpoint
UPDATE `subtitle_files` SET `manual_timing` = `timing` WHERE NOT `is_matched`;--> statement-breakpoint
ALTER TABLE `subtitle_files` DROP COLUMN `is_matched`;--> statement-breakpoint

ALTER TABLE `films` ADD `shadowing_options` text DEFAULT '{"isLooping":true,"hasGap":false,"speed":1,"isWholeSentence":false}' NOT NULL;--> statement-breakpoint
ALTER TABLE `takes` ADD `span` text;--> statement-breakpoint
ALTER TABLE `takes` ADD `speed` real DEFAULT 1 NOT NULL;--> statement-breakpoint
-- An edge that the learner never moved was stored as 0, and is now left out.
UPDATE `lines` SET `trim` = json_remove(`trim`, '$.startMs') WHERE `trim` ->> 'startMs' = 0;--> statement-breakpoint
UPDATE `lines` SET `trim` = json_remove(`trim`, '$.endMs') WHERE `trim` ->> 'endMs' = 0;--> statement-breakpoint

-- The analysis has changed, so both of its caches are emptied.
UPDATE `takes` SET `speech` = NULL;--> statement-breakpoint
DELETE FROM `sounds`;--> statement-breakpoint
ALTER TABLE `sounds` RENAME COLUMN `speech` TO `analysis`;
