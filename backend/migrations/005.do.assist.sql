-- One row per account: the count of Setup Assist requests on its latest UTC day.
CREATE TABLE assist_usage (
  user_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  day date NOT NULL,
  request_count integer NOT NULL
);
