/** Instants are epoch milliseconds. */
export const VERSION_1_SCHEMA = `
  CREATE TABLE settings (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    unit TEXT NOT NULL CHECK (unit IN ('mi', 'km')),
    voice INTEGER NOT NULL,
    haptics INTEGER NOT NULL,
    volume REAL NOT NULL,
    analytics INTEGER NOT NULL,
    install_id TEXT NOT NULL
  );

  CREATE TABLE formats (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    yard_distance_m REAL NOT NULL,
    interval_sec INTEGER NOT NULL,
    course_type TEXT NOT NULL CHECK (course_type IN ('loop', 'outAndBack')),
    is_default INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX one_default_format ON formats (is_default) WHERE is_default;

  -- Other tables refer to a race by its small integer key, not its 36-character id.
  CREATE TABLE races (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    format_snapshot TEXT NOT NULL,
    first_bell_at INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('corral', 'running', 'finished', 'quit')),
    ended_at INTEGER CHECK ((ended_at IS NULL) = (state IN ('corral', 'running'))),
    end_reason TEXT CHECK (end_reason IN ('missedCutoff', 'quit')),
    yards_completed INTEGER NOT NULL,
    total_distance_m REAL NOT NULL,
    health_saved_at INTEGER
  );
  CREATE UNIQUE INDEX one_unended_race ON races (ended_at IS NULL) WHERE ended_at IS NULL;

  -- The race that a launch opens on: from Start until the runner leaves Race over.
  CREATE TABLE live_race (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    race_key INTEGER NOT NULL REFERENCES races ON DELETE CASCADE,
    progress TEXT NOT NULL
  );

  CREATE TABLE yards (
    race_key INTEGER NOT NULL REFERENCES races ON DELETE CASCADE,
    yard_index INTEGER NOT NULL,
    start_at INTEGER NOT NULL,
    cutoff_at INTEGER NOT NULL,
    finished_at INTEGER,
    distance_m REAL NOT NULL,
    turnaround_prompted INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'done', 'missed')),
    PRIMARY KEY (race_key, yard_index)
  ) WITHOUT ROWID;

  CREATE TABLE track_points (
    race_key INTEGER NOT NULL,
    yard_index INTEGER NOT NULL,
    sequence INTEGER NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    accuracy_m REAL,
    speed_mps REAL,
    altitude_m REAL,
    accepted INTEGER NOT NULL,
    PRIMARY KEY (race_key, yard_index, sequence),
    FOREIGN KEY (race_key, yard_index) REFERENCES yards ON DELETE CASCADE
  ) WITHOUT ROWID;

  CREATE TABLE analytics_events (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    install_id TEXT NOT NULL,
    at INTEGER NOT NULL,
    event TEXT NOT NULL
  );
  `;
