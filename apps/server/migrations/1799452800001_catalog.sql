-- Up Migration
CREATE TABLE tracks (
  -- A posting has three bytes for the id.
  id integer GENERATED ALWAYS AS IDENTITY (MAXVALUE 16777215) PRIMARY KEY,
  -- The SHA-256 of the audio file.
  content_hash text NOT NULL UNIQUE,
  duration_ms integer NOT NULL,
  title text NOT NULL,
  artist text NOT NULL,
  album text,
  cover_url text,
  links jsonb NOT NULL,
  -- The rows of landmark_index to rewrite when the track is removed.
  landmark_hashes integer[] NOT NULL
);

-- One row per hash, so that a lookup reads the same number of rows at any catalog size.
CREATE TABLE landmark_index (
  hash integer PRIMARY KEY,
  -- Six bytes per occurrence: the track id and the frame, three big-endian bytes each.
  postings bytea NOT NULL
);

-- A track's verification peaks, split so that a candidate's few seconds can be read alone.
CREATE TABLE peak_segments (
  track_id integer NOT NULL REFERENCES tracks ON DELETE CASCADE,
  segment_index integer NOT NULL,
  -- Five bytes per peak: the frame (22 bits), the frequency bin (10) and the strength (8).
  peaks bytea NOT NULL,
  PRIMARY KEY (track_id, segment_index)
);

-- Down Migration
DROP TABLE peak_segments, landmark_index, tracks;
