-- A dump of database version 1. Never edit it.
PRAGMA foreign_keys = OFF;
PRAGMA user_version = 1;
BEGIN TRANSACTION;
CREATE TABLE analytics_events (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    install_id TEXT NOT NULL,
    at INTEGER NOT NULL,
    event TEXT NOT NULL
  );
INSERT INTO "analytics_events" VALUES(1,'a09b2efd-4708-4b65-a191-b4e9ad8b6f42',1799481360000,'{"name":"raceStarted","yardDistanceM":200,"intervalSec":300,"courseType":"loop"}');
INSERT INTO "analytics_events" VALUES(2,'a09b2efd-4708-4b65-a191-b4e9ad8b6f42',1799481720000,'{"name":"raceEnded","yardsCompleted":1,"endReason":"quit"}');
INSERT INTO "analytics_events" VALUES(3,'a09b2efd-4708-4b65-a191-b4e9ad8b6f42',1799481720000,'{"name":"raceStarted","yardDistanceM":200,"intervalSec":300,"courseType":"loop"}');
CREATE TABLE formats (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    yard_distance_m REAL NOT NULL,
    interval_sec INTEGER NOT NULL,
    course_type TEXT NOT NULL CHECK (course_type IN ('loop', 'outAndBack')),
    is_default INTEGER NOT NULL
  );
INSERT INTO "formats" VALUES('30881698-35f6-4b18-bf9c-51de2824766b','Garden',200.0,300,'loop',1);
CREATE TABLE live_race (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    race_key INTEGER NOT NULL REFERENCES races ON DELETE CASCADE,
    progress TEXT NOT NULL
  );
INSERT INTO "live_race" VALUES(1,2,'{"createdAt":1799481720000,"odometer":{"distanceM":120.0000000013624,"pointCount":4,"start":null,"track":{"distanceM":120.0000000013624,"origin":{"t":1799481900000,"lat":52.33590635660676,"lon":4.865,"accuracyM":4},"tip":{"t":1799481930000,"lat":52.33698477819673,"lon":4.865,"accuracyM":4},"headingDeg":0,"waypoint":null,"lastSeen":{"t":1799481930000,"lat":52.33698477819673,"lon":4.865},"meanSpeedMps":4,"progress":{"latest":{"t":1799481930000,"lat":52.33698477819673,"lon":4.865},"trail":[{"t":1799481920000,"lat":52.33662530435541,"lon":4.865},{"t":1799481930000,"lat":52.33698477819673,"lon":4.865}],"stoppedAt":1799481945000},"splits":[{"t":1799481910000,"distanceM":40.00000000220282},{"t":1799481920000,"distanceM":80.00000000077226},{"t":1799481930000,"distanceM":120.0000000013624}]},"jump":null},"restFix":{"t":1799481722000,"lat":52.33590635660676,"lon":4.865,"accuracyM":4,"speedMps":0,"altitudeM":2},"lastUsableFixAt":1799481930000,"cuedUntil":1799481900000,"lastStoppedShortCueAt":null}');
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
INSERT INTO "races" VALUES(1,'632b4eee-b083-4ecb-94b7-87b5c9099a87','{"name":"Garden","yardDistanceM":200,"intervalSec":300,"courseType":"loop","id":"30881698-35f6-4b18-bf9c-51de2824766b","isDefault":true}',1799481600000,'quit',1799481720000,'quit',1,200.0,NULL);
INSERT INTO "races" VALUES(2,'af330fca-c36e-4d8e-9064-3d6a5654f112','{"name":"Garden","yardDistanceM":200,"intervalSec":300,"courseType":"loop","id":"30881698-35f6-4b18-bf9c-51de2824766b","isDefault":true}',1799481900000,'running',NULL,NULL,0,1.20000000001362394641e+02,NULL);
CREATE TABLE settings (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    unit TEXT NOT NULL CHECK (unit IN ('mi', 'km')),
    voice INTEGER NOT NULL,
    haptics INTEGER NOT NULL,
    volume REAL NOT NULL,
    analytics INTEGER NOT NULL,
    install_id TEXT NOT NULL
  );
INSERT INTO "settings" VALUES(1,'mi',0,1,0.7,1,'a09b2efd-4708-4b65-a191-b4e9ad8b6f42');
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
INSERT INTO "track_points" VALUES(1,1,0,1799481600000,5.2334099999999992292e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(1,1,1,1799481610000,5.23345515892037695939e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(1,1,2,1799481620000,5.23350031783728226759e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(1,1,3,1799481630000,5.23354547675071515291e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(1,1,4,1799481640000,5.2335906356606763266e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(2,1,0,1799481900000,5.2335906356606763266e+01,4.865,4.0,4.0,2.0,1);
INSERT INTO "track_points" VALUES(2,1,1,1799481910000,5.23362658304920955751e+01,4.865,4.0,4.0,2.0,1);
INSERT INTO "track_points" VALUES(2,1,2,1799481920000,5.23366253043554081631e+01,4.865,4.0,4.0,2.0,1);
INSERT INTO "track_points" VALUES(2,1,3,1799481930000,5.23369847781967294491e+01,4.865,4.0,4.0,2.0,1);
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
INSERT INTO "yards" VALUES(1,1,1799481600000,1799481900000,1799481640000,200.0,0,'done');
INSERT INTO "yards" VALUES(2,1,1799481900000,1799482200000,NULL,1.20000000001362394641e+02,0,'active');
CREATE UNIQUE INDEX one_default_format ON formats (is_default) WHERE is_default;
CREATE UNIQUE INDEX one_unended_race ON races (ended_at IS NULL) WHERE ended_at IS NULL;
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('analytics_events',3);
COMMIT;
