import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
  `create table settings (
    id text primary key check (id = 'settings'),
    distanceUnit text not null check (distanceUnit in ('km', 'mi')),
    weekStart text not null check (weekStart in ('mon', 'sun')),
    theme text not null check (theme in ('light', 'dark', 'system')),
    freshnessScale text not null check (freshnessScale in ('points', 'raw')),
    lastBackupAt text
  ) strict`,

  `create table events (
    id text primary key,
    name text not null check (length(name) between 1 and 120),
    eventDate text not null check (eventDate is date(eventDate, '+0 days')),
    location text,
    format text,
    sports text not null check (json_array_length(sports) between 1 and 4),
    taperDays integer not null check (taperDays between 3 and 28),
    reductionPct integer not null check (reductionPct between 10 and 80),
    buildWeeks integer not null check (buildWeeks between 0 and 12),
    notes text,
    isActive integer not null check (isActive in (0, 1)),
    planStartDate text not null check (planStartDate is date(planStartDate, '+0 days')),
    shouldIncludeBaseDays integer not null check (shouldIncludeBaseDays in (0, 1)),
    baselineDailyLoad real not null check (baselineDailyLoad > 0),
    raceType text not null,
    taperShape text not null check (taperShape in ('linear', 'exponential', 'step')),
    recoveryWeekday integer not null check (recoveryWeekday between 0 and 6),
    resultText text,
    raceRating text check (raceRating in ('flat', 'good', 'best')),
    createdAt text not null,
    updatedAt text not null
  ) strict`,
  'create unique index eventsOneActive on events (isActive) where isActive = 1',

  `create table baselineVolumes (
    id text primary key,
    eventId text not null references events (id) on delete cascade,
    sport text not null check (sport in ('swim', 'bike', 'run', 'strength')),
    weeklyMinutes integer not null check (weeklyMinutes between 15 and 1800),
    longWeekday integer check (longWeekday between 0 and 6),
    blockedWeekdays text not null check (json_type(blockedWeekdays) = 'array'),
    unique (eventId, sport)
  ) strict`,

  `create table importBatches (
    id text primary key,
    importedAt text not null,
    firstFileName text not null,
    fileCount integer not null check (fileCount >= 1),
    activityCount integer not null check (activityCount >= 0),
    priorValues text not null check (json_type(priorValues) = 'array')
  ) strict`,

  `create table sessions (
    id text primary key,
    eventId text references events (id) on delete cascade,
    date text not null check (date is date(date, '+0 days')),
    kind text not null check (kind in ('swim', 'bike', 'run', 'strength', 'other', 'recovery')),
    workoutType text,
    plannedMinutes integer check (plannedMinutes between 1 and 600),
    plannedRpe integer check (plannedRpe between 1 and 10),
    description text,
    status text not null check (status in ('planned', 'completed', 'skipped')),
    actualMinutes integer check (actualMinutes between 1 and 4320),
    actualRpe integer check (actualRpe between 1 and 10),
    distanceMeters integer check (distanceMeters >= 0),
    adjustedPct integer not null default 0,
    generatedDate text,
    generatedKind text,
    isUserEdited integer not null check (isUserEdited in (0, 1)),
    startedAt text,
    isRpeEstimated integer not null check (isRpeEstimated in (0, 1)),
    importBatchId text references importBatches (id) on delete set null,
    createdAt text not null,
    updatedAt text not null,
    check ((plannedMinutes is null) = (plannedRpe is null)),
    check (
      case
        when kind = 'recovery' then plannedMinutes is null and status = 'planned'
        when plannedMinutes is null
          then status = 'completed' and actualMinutes is not null and actualRpe is not null
        else true
      end
    ),
    check (eventId is not null or status = 'completed')
  ) strict`,
  'create index sessionsByEvent on sessions (eventId)',
  'create index sessionsByImportBatch on sessions (importBatchId)',

  `create table checkIns (
    id text primary key,
    date text not null unique check (date is date(date, '+0 days')),
    sleepHours real not null check (sleepHours between 0 and 16),
    sleepQuality integer not null check (sleepQuality between 1 and 5),
    fatigue integer not null check (fatigue between 1 and 5),
    soreness integer not null check (soreness between 1 and 5),
    mood integer not null check (mood between 1 and 5),
    energy integer not null check (energy between 1 and 5),
    stress integer not null check (stress between 1 and 5),
    appetite integer not null check (appetite between 1 and 5),
    restingHr integer check (restingHr between 25 and 220),
    isIll integer not null check (isIll in (0, 1)),
    readinessComputed integer not null check (readinessComputed between 0 and 100),
    readinessOverride integer check (readinessOverride between 0 and 100),
    note text,
    updatedAt text not null
  ) strict`,

  `create table recoveryNotes (
    id text primary key,
    eventId text references events (id) on delete set null,
    date text not null check (date is date(date, '+0 days')),
    tag text check (tag in ('massage', 'nutrition', 'injury', 'travel', 'other')),
    text text not null,
    updatedAt text not null
  ) strict`,
  'create index recoveryNotesByEvent on recoveryNotes (eventId)',

  `create table sportMappings (
    id text primary key,
    kind text not null check (kind in ('swim', 'bike', 'run', 'strength', 'other'))
  ) strict`,

  `create table adviceResponses (
    id text primary key,
    eventId text not null references events (id) on delete cascade,
    date text not null check (date is date(date, '+0 days')),
    rule text not null,
    response text not null check (response in ('applied', 'dismissed')),
    unique (eventId, date, rule)
  ) strict`,
];

export async function createTables(database: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(database);
}
