-- A library as release 1.1.0 stores it. Later releases must open it unchanged.
CREATE TABLE `cues` (
	`id` text PRIMARY KEY NOT NULL,
	`subtitle_file_id` text NOT NULL,
	`index` integer NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`subtitle_file_id`) REFERENCES `subtitle_files`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `films` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`video_path` text NOT NULL,
	`duration_ms` integer NOT NULL,
	`sound_tracks` text NOT NULL,
	`english_subtitle_id` text,
	`native_subtitle_id` text,
	`current_stage` integer NOT NULL,
	`last_position_ms` integer NOT NULL,
	`last_line_id` text,
	`speed` real NOT NULL,
	`audio_track_id` text,
	`lock_screen_buttons` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL, `aspect_ratio` real, `still_path` text, `subtitle_mode` text, `is_audio_only` integer DEFAULT false NOT NULL, `shadowing_options` text DEFAULT '{"isLooping":true,"hasGap":false,"speed":1,"isWholeSentence":false}' NOT NULL,
	FOREIGN KEY (`english_subtitle_id`) REFERENCES `subtitle_files`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`native_subtitle_id`) REFERENCES `subtitle_files`(`id`) ON UPDATE no action ON DELETE set null
);
CREATE TABLE `lap_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`film_id` text NOT NULL,
	`stage` integer NOT NULL,
	`started_at` text NOT NULL,
	`status` text NOT NULL,
	`covered_intervals` text NOT NULL,
	`forward_jumps` text NOT NULL,
	`played_into_ending` integer NOT NULL,
	`max_speed` real NOT NULL,
	`slack_used_ms` real NOT NULL, `voiding_jumps` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `laps` (
	`id` integer PRIMARY KEY NOT NULL,
	`film_id` text NOT NULL,
	`number` integer NOT NULL,
	`stage` integer NOT NULL,
	`session_id` text NOT NULL,
	`completed_at` text NOT NULL,
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`session_id`) REFERENCES `lap_sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `lines` (
	`id` text PRIMARY KEY NOT NULL,
	`film_id` text NOT NULL,
	`mastery` text DEFAULT 'new' NOT NULL,
	`trim` text,
	FOREIGN KEY (`id`) REFERENCES `cues`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`film_id` text NOT NULL,
	`line_id` text,
	`quote` text,
	`text` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`line_id`) REFERENCES `lines`(`id`) ON UPDATE no action ON DELETE set null
);
CREATE TABLE `sounds` (
	`film_id` text NOT NULL,
	`key` text NOT NULL,
	"analysis" text NOT NULL,
	PRIMARY KEY(`film_id`, `key`),
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `subtitle_files` (
	`id` text PRIMARY KEY NOT NULL,
	`film_id` text NOT NULL,
	`name` text NOT NULL,
	`path` text NOT NULL,
	`language` text NOT NULL,
	`format` text NOT NULL,
	`timing` text NOT NULL,
	`sync_status` text DEFAULT 'unchecked' NOT NULL, `manual_timing` text DEFAULT '{"rate":1,"offsetMs":0}' NOT NULL,
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE TABLE `takes` (
	`id` text PRIMARY KEY NOT NULL,
	`line_id` text NOT NULL,
	`path` text NOT NULL,
	`duration_ms` integer NOT NULL,
	`peaks` text NOT NULL,
	`speech` text,
	`created_at` text NOT NULL, `span` text, `speed` real DEFAULT 1 NOT NULL,
	FOREIGN KEY (`line_id`) REFERENCES `lines`(`id`) ON UPDATE no action ON DELETE cascade
);
CREATE UNIQUE INDEX `cues_in_order` ON `cues` (`subtitle_file_id`,`index`);
CREATE INDEX `sessions_of_film` ON `lap_sessions` (`film_id`);
CREATE UNIQUE INDEX `one_lap_per_session` ON `laps` (`session_id`);
CREATE UNIQUE INDEX `laps_in_order` ON `laps` (`film_id`,`number`);
CREATE INDEX `lines_of_film` ON `lines` (`film_id`);
CREATE INDEX `notes_of_film` ON `notes` (`film_id`);
CREATE INDEX `notes_of_line` ON `notes` (`line_id`);
CREATE INDEX `takes_of_line` ON `takes` (`line_id`);
PRAGMA user_version = 2;

INSERT INTO "cues" VALUES('en:0','en',0,2000,4000,'Is the bridge open?');
INSERT INTO "films" VALUES('film','Low Tide','films/film/video/v.mp4',100000,'[{"id":"en:1","language":"en","codec":"AAC","isDefault":true,"isEdited":false}]','en',NULL,4,30000,'en:0',1.25,'en:1','lines','2027-01-01T10:00:00.000Z','2027-01-02T10:00:00.000Z',2.4,'films/film/still/s.jpg','none',1,'{"isLooping":true,"hasGap":true,"speed":0.75,"isWholeSentence":true}');
INSERT INTO "lap_sessions" VALUES('first','film',3,'2027-01-01T10:00:00.000Z','counted','[[0,98100]]','[]',1,1.0,0.0,'[]');
INSERT INTO "lap_sessions" VALUES('second','film',4,'2027-01-02T10:00:00.000Z','active','[[0,25000]]','[[25000,30000]]',0,1.25,40.0,'[]');
INSERT INTO "laps" VALUES(1,'film',1,3,'first','2027-01-01T10:02:00.000Z');
INSERT INTO "lines" VALUES('en:0','film','almost','{"endMs":250}');
INSERT INTO "notes" VALUES('note','film','en:0','Is the bridge open?','Rises at the end.','2027-01-02T10:02:00.000Z');
INSERT INTO "subtitle_files" VALUES('en','film','en.srt','films/film/subtitles/en.srt','en','srt','{"rate":1,"offsetMs":500}','fitted','{"rate":1,"offsetMs":0}');
INSERT INTO "takes" VALUES('take','en:0','films/film/takes/take.m4a',150,'[0.1,0.4,0.2]',NULL,'2027-01-02T10:01:00.000Z','{"startMs":2500,"endMs":3300}',0.75);
