CREATE TABLE timing_files (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  session_id uuid NOT NULL,
  kind text NOT NULL,
  sha256 bytea NOT NULL,
  -- Compressed chunks plus the reading; counts towards the account's quota.
  stored_bytes integer NOT NULL,
  -- json, because jsonb rejects a NUL character in a competitor's name.
  reading json NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX timing_files_by_session ON timing_files (user_id, session_id);

CREATE TABLE timing_file_chunks (
  user_id uuid NOT NULL,
  file_id uuid NOT NULL,
  chunk_index integer NOT NULL,
  gzip_data bytea NOT NULL,
  PRIMARY KEY (user_id, file_id, chunk_index),
  FOREIGN KEY (user_id, file_id) REFERENCES timing_files ON DELETE CASCADE
);
ALTER TABLE timing_file_chunks ALTER gzip_data SET STORAGE EXTERNAL;

-- A file may arrive without its timingUpload record, so a foreign key cannot express this cascade.
CREATE FUNCTION delete_timing_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM timing_files WHERE user_id = OLD.user_id AND id = OLD.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER timing_upload_deleted AFTER DELETE ON timing_uploads FOR EACH ROW EXECUTE FUNCTION delete_timing_file();
