const CREATE_SCHEMA = [
  `CREATE TABLE problem_sets (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    created_at TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('reading', 'elapsed')),
    unit TEXT NOT NULL CHECK (unit IN ('hour', 'half', 'five', 'one')),
    count INTEGER NOT NULL CHECK (count BETWEEN 1 AND 30),
    show_minute_numbers INTEGER NOT NULL CHECK (show_minute_numbers IN (0, 1)),
    target_cause TEXT CHECK (target_cause IN (
      'handsSwapped', 'hourOffByOne', 'beforeHour', 'fivesMiscount',
      'elapsedRollover')),
    seed INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE problems (
    id TEXT PRIMARY KEY,
    set_id TEXT NOT NULL REFERENCES problem_sets (id) ON DELETE CASCADE,
    problem_index INTEGER NOT NULL CHECK (problem_index BETWEEN 0 AND 29),
    shown_hour INTEGER NOT NULL CHECK (shown_hour BETWEEN 1 AND 12),
    shown_minute INTEGER NOT NULL CHECK (shown_minute BETWEEN 0 AND 59),
    elapsed_minutes INTEGER CHECK (elapsed_minutes BETWEEN 5 AND 180),
    answer_hour INTEGER NOT NULL CHECK (answer_hour BETWEEN 1 AND 12),
    answer_minute INTEGER NOT NULL CHECK (answer_minute BETWEEN 0 AND 59),
    UNIQUE (set_id, problem_index)
  ) STRICT`,

  // level_id repeats the set's kind and unit, so that one index yields a
  // level's latest attempts without a scan of the history.
  `CREATE TABLE attempts (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    set_id TEXT NOT NULL REFERENCES problem_sets (id) ON DELETE CASCADE,
    level_id TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('phone', 'paper')),
    started_at TEXT NOT NULL,
    finished_at TEXT,
    status TEXT NOT NULL
      CHECK (status IN ('inProgress', 'finished', 'abandoned')),
    correct INTEGER NOT NULL CHECK (correct BETWEEN 0 AND total),
    total INTEGER NOT NULL CHECK (total BETWEEN 1 AND 30),
    CHECK ((status = 'finished') = (finished_at IS NOT NULL))
  ) STRICT`,
  `CREATE INDEX attempts_by_set ON attempts (set_id, status, finished_at)`,
  `CREATE INDEX attempts_by_start
    ON attempts (started_at, status, correct, total)`,
  `CREATE INDEX finished_attempts ON attempts (finished_at)
    WHERE status = 'finished'`,
  `CREATE INDEX finished_attempts_by_level ON attempts (level_id, finished_at)
    WHERE status = 'finished'`,

  // attempt_started_at repeats the attempt's start, so that one index yields
  // the cause counts without a join.
  `CREATE TABLE responses (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    attempt_id TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
    problem_id TEXT NOT NULL REFERENCES problems (id) ON DELETE CASCADE,
    attempt_started_at TEXT NOT NULL,
    given_hour INTEGER NOT NULL CHECK (given_hour BETWEEN 1 AND 12),
    given_minute INTEGER NOT NULL CHECK (given_minute BETWEEN 0 AND 59),
    is_correct INTEGER NOT NULL CHECK (is_correct = (cause IS NULL)),
    cause TEXT CHECK (cause IN (
      'handsSwapped', 'hourOffByOne', 'beforeHour', 'fivesMiscount',
      'elapsedRollover', 'other')),
    UNIQUE (problem_id, attempt_id)
  ) STRICT`,
  `CREATE INDEX responses_by_attempt ON responses (attempt_id)`,
  `CREATE INDEX mistakes_by_cause ON responses (cause, attempt_started_at)
    WHERE cause IS NOT NULL`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminder_on INTEGER NOT NULL DEFAULT 0 CHECK (reminder_on IN (0, 1)),
    reminder_time TEXT NOT NULL DEFAULT '17:00' CHECK (
      reminder_time GLOB '[0-2][0-9]:[0-5][0-9]' AND reminder_time < '24:00'),
    default_minute_numbers INTEGER NOT NULL DEFAULT 0
      CHECK (default_minute_numbers IN (0, 1)),
    last_level_used TEXT NOT NULL DEFAULT 'reading:hour'
      CHECK (last_level_used IN (
        'reading:hour', 'elapsed:hour', 'reading:half', 'elapsed:half',
        'reading:five', 'elapsed:five', 'reading:one', 'elapsed:one')),
    include_answer_key INTEGER NOT NULL DEFAULT 1
      CHECK (include_answer_key IN (0, 1)),
    language TEXT NOT NULL DEFAULT 'system'
      CHECK (language IN ('system', 'en', 'ko')),
    theme TEXT NOT NULL DEFAULT 'system'
      CHECK (theme IN ('system', 'light', 'dark'))
  ) STRICT`,
  `INSERT INTO settings (id) VALUES (1)`,
];

/**
 * The statements at index N upgrade schema version N to N + 1. Append only:
 * users' databases have already applied every released entry.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_SCHEMA];
