-- A push locks its account row, which makes last_sync_timestamp a counter in commit order.
ALTER TABLE accounts
  ADD last_sync_timestamp bigint NOT NULL DEFAULT 0,
  ADD replaced_revision integer NOT NULL DEFAULT 0;

CREATE TABLE sync_epoch (id uuid PRIMARY KEY);
INSERT INTO sync_epoch VALUES (gen_random_uuid());

-- The change feed: one row per record. A row with deleted set is a tombstone.
CREATE TABLE record_versions (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  type text NOT NULL,
  server_timestamp bigint NOT NULL,
  edited_at bigint NOT NULL,
  deleted boolean NOT NULL,
  -- NULL for a version that the server wrote.
  device_id text,
  byte_count integer NOT NULL,
  -- Hashes of the latest changes received for this record, by which a repeated change is recognized.
  fingerprints text[] NOT NULL,
  PRIMARY KEY (user_id, id, type)
);
-- Every secondary index has an IS NOT NULL predicate. Without it, and without fresh statistics, the planner can choose
-- such an index for a lookup by primary key, because both start with user_id, and scan all of that user's rows.
CREATE INDEX record_versions_feed ON record_versions (user_id, server_timestamp) WHERE server_timestamp IS NOT NULL;

CREATE TABLE replaced_versions (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  version_id uuid NOT NULL DEFAULT gen_random_uuid(),
  type text NOT NULL,
  id uuid NOT NULL,
  edited_at bigint NOT NULL,
  reason text NOT NULL,
  byte_count integer NOT NULL,
  data jsonb NOT NULL,
  PRIMARY KEY (user_id, version_id)
);

-- Record tables hold live rows only. Instants are text, so that they read back exactly as written.
-- extra holds the fields that this server version has no column for.

CREATE TABLE users (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  email text NOT NULL,
  display_name text NOT NULL,
  units text NOT NULL,
  pressure_unit text,
  created_at text NOT NULL,
  extra jsonb,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE vehicles (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  template_id text NOT NULL,
  number text,
  notes text NOT NULL,
  pinned_fields jsonb,
  created_at text NOT NULL,
  archived_at text,
  extra jsonb,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE weekends (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  track text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL,
  base_setup_id uuid,
  weather_notes text NOT NULL,
  race_day_notes text NOT NULL,
  review_note text NOT NULL,
  status text NOT NULL,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE
);
CREATE INDEX weekends_by_vehicle ON weekends (user_id, vehicle_id, start_date) WHERE vehicle_id IS NOT NULL;

CREATE TABLE sessions (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  weekend_id uuid NOT NULL,
  type text NOT NULL,
  "order" integer NOT NULL,
  setup_id uuid NOT NULL,
  conditions text NOT NULL,
  started_at text,
  date date,
  label text,
  track_state text,
  air_temp_c double precision,
  track_temp_c double precision,
  readings jsonb NOT NULL,
  start_position integer,
  finish_position integer,
  laps_run integer,
  best_lap_ms integer,
  tire_set_id uuid,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, weekend_id) REFERENCES weekends ON DELETE CASCADE
);
CREATE INDEX sessions_by_weekend ON sessions (user_id, weekend_id, "order") WHERE weekend_id IS NOT NULL;

CREATE TABLE setups (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  kind text NOT NULL,
  session_id uuid,
  weekend_id uuid,
  name text NOT NULL,
  template_version integer NOT NULL,
  note text NOT NULL,
  updated_at text NOT NULL,
  "values" jsonb NOT NULL,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, vehicle_id) REFERENCES vehicles ON DELETE CASCADE,
  FOREIGN KEY (user_id, weekend_id) REFERENCES weekends ON DELETE CASCADE,
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX setups_by_vehicle ON setups (user_id, vehicle_id) WHERE vehicle_id IS NOT NULL;
CREATE INDEX setups_by_weekend ON setups (user_id, weekend_id) WHERE weekend_id IS NOT NULL;
CREATE INDEX setups_by_session ON setups (user_id, session_id) WHERE session_id IS NOT NULL;

CREATE TABLE adjustments (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  field_key text NOT NULL,
  from_value text NOT NULL,
  to_value text NOT NULL,
  note text NOT NULL,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX adjustments_by_session ON adjustments (user_id, session_id) WHERE session_id IS NOT NULL;

CREATE TABLE feedbacks (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  entry jsonb NOT NULL,
  middle jsonb NOT NULL,
  exit jsonb NOT NULL,
  entry_rating integer,
  middle_rating integer,
  exit_rating integer,
  text text NOT NULL,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX feedbacks_by_session ON feedbacks (user_id, session_id) WHERE session_id IS NOT NULL;

CREATE TABLE lap_sets (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  laps jsonb NOT NULL,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX lap_sets_by_session ON lap_sets (user_id, session_id) WHERE session_id IS NOT NULL;

CREATE TABLE timing_uploads (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  file_key text NOT NULL,
  kind text NOT NULL,
  status text NOT NULL,
  error text,
  file_name text,
  created_at text,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX timing_uploads_by_session ON timing_uploads (user_id, session_id) WHERE session_id IS NOT NULL;

CREATE TABLE assist_requests (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid,
  setup_id uuid NOT NULL,
  status text NOT NULL,
  created_at text NOT NULL,
  prompt jsonb NOT NULL,
  suggestions jsonb NOT NULL,
  follow_up jsonb,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE,
  FOREIGN KEY (user_id, setup_id) REFERENCES setups ON DELETE CASCADE
);
CREATE INDEX assist_requests_by_session ON assist_requests (user_id, session_id) WHERE session_id IS NOT NULL;
CREATE INDEX assist_requests_by_setup ON assist_requests (user_id, setup_id) WHERE setup_id IS NOT NULL;

CREATE TABLE parts (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  vehicle_id uuid,
  name text NOT NULL,
  category text NOT NULL,
  part_number text NOT NULL,
  vendor_note text NOT NULL,
  is_tire_set boolean NOT NULL,
  install_date date,
  used_laps integer NOT NULL,
  used_hours double precision NOT NULL,
  used_race_days integer NOT NULL,
  used_heat_cycles integer NOT NULL,
  life_laps integer,
  life_hours double precision,
  life_race_days integer,
  life_heat_cycles integer,
  expiry_date date,
  install_prior_session_ids jsonb NOT NULL,
  past_installs jsonb NOT NULL,
  rebuilds jsonb NOT NULL,
  added_usage jsonb NOT NULL,
  extra jsonb,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE schedule_events (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL,
  type text NOT NULL,
  date text NOT NULL,
  weekend_id uuid,
  reminder_minutes integer,
  track text NOT NULL,
  notes text NOT NULL,
  series_id uuid,
  part_id uuid,
  extra jsonb,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE shares (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  setup_id uuid NOT NULL,
  code text NOT NULL,
  created_at text NOT NULL,
  revoked boolean NOT NULL,
  snapshot jsonb,
  extra jsonb,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, setup_id) REFERENCES setups ON DELETE CASCADE
);
CREATE INDEX shares_by_setup ON shares (user_id, setup_id) WHERE setup_id IS NOT NULL;
