import {
  type AnySQLiteColumn,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import {
  DEFAULT_SHADOWING_OPTIONS,
  type LockScreenButtons,
  type ShadowingOptions,
} from '../../domain/films/film';
import type { SoundTrack } from '../../domain/films/video';
import type { Interval } from '../../domain/laps/intervals';
import type { LapSession } from '../../domain/laps/session';
import type { Stage, SubtitleMode } from '../../domain/laps/stages';
import type { Mastery } from '../../domain/lines/mastery';
import type { SyncStatus } from '../../domain/lines/tracks';
import type { Trim } from '../../domain/lines/trim';
import type { Span } from '../../domain/span';
import type { LineAnalysis } from '../../domain/speech/analyseLine';
import type { Speech } from '../../domain/speech/speech';
import type { SubtitleFormat } from '../../domain/subtitles/cue';
import { AS_WRITTEN, type Timing } from '../../domain/subtitles/timing';

const json = <T>() => text({ mode: 'json' }).$type<T>();
const flag = () => integer({ mode: 'boolean' }).notNull();
const ownedBy = (owner: () => AnySQLiteColumn) =>
  text().notNull().references(owner, { onDelete: 'cascade' });
const pointsTo = (target: () => AnySQLiteColumn) =>
  text().references(target, { onDelete: 'set null' });

export const films = sqliteTable('films', {
  id: text().primaryKey(),
  title: text().notNull(),
  videoPath: text().notNull(),
  durationMs: integer().notNull(),
  soundTracks: json<SoundTrack[]>().notNull(),
  aspectRatio: real(),
  stillPath: text(),
  englishSubtitleId: pointsTo((): AnySQLiteColumn => subtitleFiles.id),
  nativeSubtitleId: pointsTo((): AnySQLiteColumn => subtitleFiles.id),
  currentStage: integer().$type<Stage>().notNull(),
  lastPositionMs: integer().notNull(),
  lastLineId: text(),
  speed: real().notNull(),
  audioTrackId: text(),
  subtitleMode: text().$type<SubtitleMode>(),
  isAudioOnly: flag().default(false),
  lockScreenButtons: text().$type<LockScreenButtons>().notNull(),
  shadowingOptions: json<ShadowingOptions>()
    .notNull()
    .default(DEFAULT_SHADOWING_OPTIONS),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const subtitleFiles = sqliteTable('subtitle_files', {
  id: text().primaryKey(),
  filmId: ownedBy(() => films.id),
  name: text().notNull(),
  path: text().notNull(),
  language: text().notNull(),
  format: text().$type<SubtitleFormat>().notNull(),
  timing: json<Timing>().notNull(),
  syncStatus: text().$type<SyncStatus>().notNull().default('unchecked'),
  manualTiming: json<Timing>().notNull().default(AS_WRITTEN),
});

export const cues = sqliteTable(
  'cues',
  {
    id: text().primaryKey(),
    subtitleFileId: ownedBy(() => subtitleFiles.id),
    index: integer().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    text: text().notNull(),
  },
  table => [uniqueIndex('cues_in_order').on(table.subtitleFileId, table.index)],
);

/** The learner's work on an English cue. Its native cues follow from the timing. */
export const lines = sqliteTable(
  'lines',
  {
    id: ownedBy(() => cues.id).primaryKey(),
    filmId: ownedBy(() => films.id),
    mastery: text().$type<Mastery>().notNull().default('new'),
    trim: json<Trim>(),
  },
  table => [index('lines_of_film').on(table.filmId)],
);

export const lapSessions = sqliteTable(
  'lap_sessions',
  {
    id: text().primaryKey(),
    filmId: ownedBy(() => films.id),
    stage: integer().$type<Stage>().notNull(),
    startedAt: text().notNull(),
    status: text().$type<LapSession['status']>().notNull(),
    coveredIntervals: json<Interval[]>().notNull(),
    forwardJumps: json<Interval[]>().notNull(),
    voidingJumps: json<Interval[]>().notNull().default([]),
    playedIntoEnding: flag(),
    maxSpeed: real().notNull(),
    slackUsedMs: real().notNull(),
  },
  table => [index('sessions_of_film').on(table.filmId)],
);

export const laps = sqliteTable(
  'laps',
  {
    id: integer().primaryKey(),
    filmId: ownedBy(() => films.id),
    number: integer().notNull(),
    stage: integer().$type<Stage>().notNull(),
    sessionId: ownedBy(() => lapSessions.id),
    completedAt: text().notNull(),
  },
  table => [
    uniqueIndex('one_lap_per_session').on(table.sessionId),
    uniqueIndex('laps_in_order').on(table.filmId, table.number),
  ],
);

export const takes = sqliteTable(
  'takes',
  {
    id: text().primaryKey(),
    lineId: ownedBy(() => lines.id),
    span: json<Span>(),
    speed: real().notNull().default(1),
    path: text().notNull(),
    durationMs: integer().notNull(),
    peaks: json<number[]>().notNull(),
    speech: json<Speech>(),
    createdAt: text().notNull(),
  },
  table => [index('takes_of_line').on(table.lineId)],
);

export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    filmId: ownedBy(() => films.id),
    lineId: pointsTo(() => lines.id),
    quote: text(),
    text: text().notNull(),
    updatedAt: text().notNull(),
  },
  table => [
    index('notes_of_film').on(table.filmId),
    index('notes_of_line').on(table.lineId),
  ],
);

/** A cache of the film's analysed lines. Emptying it loses nothing. */
export const sounds = sqliteTable(
  'sounds',
  {
    filmId: ownedBy(() => films.id),
    key: text().notNull(),
    analysis: json<LineAnalysis>().notNull(),
  },
  table => [primaryKey({ columns: [table.filmId, table.key] })],
);
