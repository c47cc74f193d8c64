-- Each market's last run of the built-in screens.
CREATE TABLE screen_runs (
  market text PRIMARY KEY,
  run_date date NOT NULL,
  has_index boolean NOT NULL
);

CREATE TABLE screen_hits (
  market text NOT NULL REFERENCES screen_runs ON DELETE CASCADE,
  screen_id text NOT NULL,
  model_id text NOT NULL,
  symbol text NOT NULL,
  strength float8 NOT NULL,
  price float8 NOT NULL,
  change_pct float8,
  liquid boolean NOT NULL,
  -- English, then Chinese.
  reason text[] NOT NULL,
  PRIMARY KEY (market, screen_id, model_id, symbol)
);

CREATE TABLE strategies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('indicator', 'financial', 'custom')),
  market text NOT NULL CHECK (market IN ('HK', 'US')),
  conditions json NOT NULL,
  liquid_only boolean NOT NULL,
  premium boolean NOT NULL,
  -- Counts edits, so that a track record worked out before one is not stored after it.
  version integer NOT NULL DEFAULT 1,
  track_record json,
  -- Names the data on which the track record was worked out.
  track_record_basis text,
  created_at timestamptz NOT NULL
);

CREATE INDEX strategies_by_owner ON strategies (owner_id, position);
