// No foreign keys: a pull can bring a child before its parent.
// No NOT NULL or CHECK: a pull must be able to store whatever a newer app version wrote.
// Large JSON columns come last, so that reading the others touches no overflow page.
// Columns that are not fields of the record come from deriveColumns.
export const CREATE_RECORD_TABLES = `
CREATE TABLE users (
  id TEXT PRIMARY KEY, email TEXT, display_name TEXT, units TEXT, pressure_unit TEXT, created_at TEXT, extra TEXT
);

CREATE TABLE vehicles (
  id TEXT PRIMARY KEY, name TEXT, template_id TEXT, number TEXT, created_at TEXT, archived_at TEXT, notes TEXT,
  pinned_fields TEXT, extra TEXT
);

CREATE TABLE weekends (
  id TEXT PRIMARY KEY, vehicle_id TEXT, track TEXT, start_date TEXT, end_date TEXT, base_setup_id TEXT, status TEXT,
  track_key TEXT, search_text TEXT, weather_notes TEXT, race_day_notes TEXT, review_note TEXT, extra TEXT
);
CREATE INDEX weekends_by_vehicle ON weekends (vehicle_id, start_date, id);
CREATE INDEX weekends_by_start_date ON weekends (start_date, id);
CREATE INDEX weekends_by_end_date ON weekends (end_date);
CREATE INDEX weekends_by_track ON weekends (track_key, vehicle_id, start_date, track);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY, weekend_id TEXT, type TEXT, "order" INTEGER, setup_id TEXT, started_at TEXT, date TEXT,
  label TEXT, track_state TEXT, air_temp_c REAL, track_temp_c REAL, start_position INTEGER, finish_position INTEGER,
  laps_run INTEGER, best_lap_ms INTEGER, tire_set_id TEXT, search_text TEXT, conditions TEXT, readings TEXT, extra TEXT
);
CREATE INDEX sessions_by_weekend ON sessions (weekend_id, "order", id, track_state, best_lap_ms, search_text);
CREATE INDEX sessions_by_date ON sessions (date);
CREATE INDEX sessions_by_setup ON sessions (setup_id);
CREATE INDEX sessions_by_tire_set ON sessions (tire_set_id) WHERE tire_set_id IS NOT NULL;

CREATE TABLE setups (
  id TEXT PRIMARY KEY, vehicle_id TEXT, kind TEXT, session_id TEXT, weekend_id TEXT, name TEXT,
  template_version INTEGER, updated_at TEXT, search_text TEXT, note TEXT, "values" TEXT, extra TEXT
);
CREATE INDEX setups_by_vehicle ON setups (vehicle_id, kind, updated_at);
CREATE INDEX setups_by_session ON setups (session_id) WHERE session_id IS NOT NULL;
CREATE INDEX setups_by_weekend ON setups (weekend_id) WHERE weekend_id IS NOT NULL;
CREATE INDEX setups_with_text ON setups (session_id, kind, search_text) WHERE search_text IS NOT NULL;

CREATE TABLE adjustments (
  id TEXT PRIMARY KEY, session_id TEXT, field_key TEXT, from_value TEXT, to_value TEXT, search_text TEXT, note TEXT,
  extra TEXT
);
CREATE INDEX adjustments_by_session ON adjustments (session_id, search_text);

CREATE TABLE feedbacks (
  id TEXT PRIMARY KEY, session_id TEXT, entry_rating INTEGER, middle_rating INTEGER, exit_rating INTEGER, entry TEXT,
  middle TEXT, exit TEXT, search_text TEXT, text TEXT, extra TEXT
);
CREATE INDEX feedbacks_by_session ON feedbacks (session_id, search_text);

CREATE TABLE lap_sets (
  id TEXT PRIMARY KEY, session_id TEXT, best_lap_ms INTEGER, lap_count INTEGER, total_ms INTEGER, laps TEXT, extra TEXT
);
CREATE INDEX lap_sets_by_session ON lap_sets (session_id, best_lap_ms, lap_count, total_ms);

CREATE TABLE timing_uploads (
  id TEXT PRIMARY KEY, session_id TEXT, file_key TEXT, kind TEXT, status TEXT, error TEXT, file_name TEXT,
  created_at TEXT, extra TEXT
);
CREATE INDEX timing_uploads_by_session ON timing_uploads (session_id);

CREATE TABLE assist_requests (
  id TEXT PRIMARY KEY, session_id TEXT, setup_id TEXT, status TEXT, created_at TEXT, prompt TEXT, suggestions TEXT,
  follow_up TEXT, extra TEXT
);
CREATE INDEX assist_requests_by_session ON assist_requests (session_id, created_at);
CREATE INDEX assist_requests_by_setup ON assist_requests (setup_id, created_at);
CREATE INDEX assist_requests_by_time ON assist_requests (created_at);

CREATE TABLE parts (
  id TEXT PRIMARY KEY, vehicle_id TEXT, name TEXT, category TEXT, part_number TEXT, is_tire_set INTEGER,
  install_date TEXT, used_laps INTEGER, used_hours REAL, used_race_days INTEGER, used_heat_cycles INTEGER,
  life_laps INTEGER, life_hours REAL, life_race_days INTEGER, life_heat_cycles INTEGER, expiry_date TEXT,
  vendor_note TEXT, install_prior_session_ids TEXT, past_installs TEXT, rebuilds TEXT, added_usage TEXT, extra TEXT
);
CREATE INDEX parts_by_vehicle ON parts (vehicle_id);

CREATE TABLE schedule_events (
  id TEXT PRIMARY KEY, title TEXT, type TEXT, date TEXT, weekend_id TEXT, reminder_minutes INTEGER, track TEXT,
  series_id TEXT, part_id TEXT, notes TEXT, extra TEXT
);
CREATE INDEX schedule_events_by_date ON schedule_events (date);
CREATE INDEX schedule_events_by_weekend ON schedule_events (weekend_id);
CREATE INDEX schedule_events_by_series ON schedule_events (series_id);
CREATE INDEX schedule_events_by_part ON schedule_events (part_id);

CREATE TABLE shares (
  id TEXT PRIMARY KEY, setup_id TEXT, code TEXT, created_at TEXT, revoked INTEGER, snapshot TEXT, extra TEXT
);
CREATE INDEX shares_by_setup ON shares (setup_id);
`;
