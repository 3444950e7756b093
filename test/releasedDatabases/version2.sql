-- A database as version 2 left it. Never edit this file.
PRAGMA foreign_keys = OFF;
BEGIN TRANSACTION;
CREATE TABLE analytics_events (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    install_id TEXT NOT NULL,
    at INTEGER NOT NULL,
    event TEXT NOT NULL
  );
INSERT INTO "analytics_events" VALUES(1,'db33213e-c4a9-4702-8910-b949c7af6141',1799481360000,'{"name":"raceStarted","yardDistanceM":200,"intervalSec":300,"courseType":"loop"}');
INSERT INTO "analytics_events" VALUES(2,'db33213e-c4a9-4702-8910-b949c7af6141',1799481720000,'{"name":"raceEnded","yardsCompleted":1,"endReason":"quit"}');
INSERT INTO "analytics_events" VALUES(3,'db33213e-c4a9-4702-8910-b949c7af6141',1799481720000,'{"name":"raceStarted","yardDistanceM":200,"intervalSec":300,"courseType":"loop"}');
CREATE TABLE formats (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    yard_distance_m REAL NOT NULL,
    interval_sec INTEGER NOT NULL,
    course_type TEXT NOT NULL CHECK (course_type IN ('loop', 'outAndBack')),
    is_default INTEGER NOT NULL
  , unit TEXT CHECK (unit IN ('mi', 'km')));
INSERT INTO "formats" VALUES('23b5e83b-daaa-4c63-b64c-a3660d89794d','Garden',200.0,300,'loop',1,'km');
CREATE TABLE live_race (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    race_key INTEGER NOT NULL REFERENCES races ON DELETE CASCADE,
    progress TEXT NOT NULL
  , covered_m REAL NOT NULL DEFAULT 0);
INSERT INTO "live_race" VALUES(1,2,'{"createdAt":1799481720000,"fixClock":{"aheadMs":0,"steadyAheadMs":0,"suspected":null},"whereabouts":{"last":{"t":1799481930000,"lat":52.33698477819673,"lon":4.865,"accuracyM":4,"speedMps":4,"altitudeM":2,"steadyMs":1799481930000,"sequence":4},"areFixesRare":false,"doubt":null},"odometer":{"nextSequence":5,"track":{"origin":{"lat":52.33590635660676,"lon":4.865,"accuracyM":4,"steadyMs":1799481900000},"isSettling":false,"receiver":{"previous":{"t":1799481920000,"lat":52.33662530435541,"lon":4.865,"accuracyM":4,"speedMps":4,"altitudeM":2,"steadyMs":1799481920000,"sequence":3},"latest":{"t":1799481930000,"lat":52.33698477819673,"lon":4.865,"accuracyM":4,"speedMps":4,"altitudeM":2,"steadyMs":1799481930000,"sequence":4},"legM":40.000000000388944,"isLongLeg":true,"longLegFrom":{"lat":52.336265830492096,"lon":4.865},"wobble":{"meanM":6.127517570028393e-7,"count":2,"offset":{"eastM":0,"northM":0.0000012239222940565886},"smoothed":{"lat":52.336625304348075,"lon":4.865}},"meanSpeedMps":4,"motion":"moving"},"stops":{"state":"moving","here":{"lat":52.3369847781747,"lon":4.865},"mark":{"lat":52.3369847781747,"lon":4.865,"steadyMs":1799481930000},"movingSec":30},"path":{"end":{"t":1799481930000,"lat":52.33698477819673,"lon":4.865,"accuracyM":4,"speedMps":4,"altitudeM":2,"steadyMs":1799481930000,"sequence":4},"beforeEnd":{"lat":52.33662530435541,"lon":4.865},"corner":null,"midStep":null,"standstill":null},"pace":{"splits":[{"steadyMs":1799481910000,"distanceM":40.00000000220282},{"steadyMs":1799481920000,"distanceM":80.00000000077226},{"steadyMs":1799481930000,"distanceM":120.0000000013624}],"movingMps":4.0000000000454135}}},"lastUsableFixAt":1799481930000,"cuedUntil":1799481900000,"trackingSince":1799481720000,"alerts":{"current":null,"toldAt":{}},"turnaroundAtM":0}',1.20000000001362394641e+02);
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
  , utc_offset_ms INTEGER NOT NULL DEFAULT 0, is_deleted INTEGER NOT NULL DEFAULT 0);
INSERT INTO "races" VALUES(1,'2618b114-ea2a-4a22-a0db-4577f7f52df1','{"id":"format","name":"Garden","yardDistanceM":200,"intervalSec":300,"courseType":"loop","isDefault":true,"unit":"km"}',1799481600000,'quit',1799481720000,'quit',1,200.0,NULL,46800000,0);
INSERT INTO "races" VALUES(2,'31483fd0-4e9c-4769-a693-5c8705147f81','{"id":"format","name":"Garden","yardDistanceM":200,"intervalSec":300,"courseType":"loop","isDefault":true,"unit":"km"}',1799481900000,'running',NULL,NULL,0,0.0,NULL,46800000,0);
INSERT INTO "races" VALUES(3,'deleted','{"id":"sample","name":"Garden","yardDistanceM":200,"intervalSec":300,"courseType":"loop","isDefault":false}',1798761600000,'finished',1798762200000,'missedCutoff',1,320.0,NULL,0,1);
CREATE TABLE settings (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    unit TEXT NOT NULL CHECK (unit IN ('mi', 'km')),
    voice INTEGER NOT NULL,
    haptics INTEGER NOT NULL,
    volume REAL NOT NULL,
    analytics INTEGER NOT NULL,
    install_id TEXT NOT NULL
  );
INSERT INTO "settings" VALUES(1,'mi',0,1,0.7,1,'db33213e-c4a9-4702-8910-b949c7af6141');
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
INSERT INTO "track_points" VALUES(1,1,1,1799481600000,5.2334099999999992292e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(1,1,2,1799481610000,5.23345515892037695939e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(1,1,3,1799481620000,5.23350031783728226759e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(1,1,4,1799481630000,5.23354547675071515291e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(1,1,5,1799481640000,5.2335906356606763266e+01,4.865,4.0,5.025,2.0,1);
INSERT INTO "track_points" VALUES(2,1,1,1799481900000,5.2335906356606763266e+01,4.865,4.0,4.0,2.0,1);
INSERT INTO "track_points" VALUES(2,1,2,1799481910000,5.23362658304920955751e+01,4.865,4.0,4.0,2.0,1);
INSERT INTO "track_points" VALUES(2,1,3,1799481920000,5.23366253043554081631e+01,4.865,4.0,4.0,2.0,1);
INSERT INTO "track_points" VALUES(2,1,4,1799481930000,5.23369847781967294491e+01,4.865,4.0,4.0,2.0,1);
INSERT INTO "track_points" VALUES(3,1,0,1798761600000,5.23344953941780346431e+01,4.865,4.5,2.3,12.5,1);
INSERT INTO "track_points" VALUES(3,1,1,1798761686667,5.23339796907876788614e+01,4.8653401606055624029e+00,4.5,2.3,12.5,1);
INSERT INTO "track_points" VALUES(3,1,2,1798761773333,5.2333902272937272925e+01,4.86444095167717893701e+00,4.5,2.3,12.5,1);
INSERT INTO "track_points" VALUES(3,1,3,1798761860000,5.23344953941780346431e+01,4.865,4.5,2.3,12.5,1);
INSERT INTO "track_points" VALUES(3,2,0,1798761900000,5.23344953941780346431e+01,4.865,4.5,2.3,12.5,1);
INSERT INTO "track_points" VALUES(3,2,1,1798762199000,5.23339796907876788614e+01,4.8653401606055624029e+00,4.5,2.3,12.5,1);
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
INSERT INTO "yards" VALUES(2,1,1799481900000,1799482200000,NULL,0.0,0,'active');
INSERT INTO "yards" VALUES(3,1,1798761600000,1798761900000,1798761860000,200.0,0,'done');
INSERT INTO "yards" VALUES(3,2,1798761900000,1798762200000,NULL,120.0,0,'missed');
CREATE UNIQUE INDEX one_default_format ON formats (is_default) WHERE is_default;
CREATE UNIQUE INDEX one_unended_race ON races (ended_at IS NULL) WHERE ended_at IS NULL;
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('analytics_events',3);
COMMIT;
PRAGMA user_version = 2;
