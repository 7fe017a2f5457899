ALTER TABLE `films` ADD `aspect_ratio` real;--> statement-breakpoint
ALTER TABLE `films` ADD `still_path` text;--> statement-breakpoint
ALTER TABLE `films` ADD `subtitle_mode` text;--> statement-breakpoint
ALTER TABLE `films` ADD `is_audio_only` integer DEFAULT false NOT NULL;--> statement-breakpoint

ALTER TABLE `lap_sessions` ADD `voiding_jumps` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
UPDATE `lap_sessions` SET `voiding_jumps` = '[' || `voiding_jump` || ']' WHERE `voiding_jump` IS NOT NULL;--> statement-breakpoint
ALTER TABLE `lap_sessions` DROP COLUMN `voiding_jump`;--> statement-breakpoint
