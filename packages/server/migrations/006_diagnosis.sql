-- Every model that was fitted, with its weights and its record at the time.
CREATE TABLE diagnosis_models (
  version text PRIMARY KEY,
  market text NOT NULL,
  trade_date date NOT NULL,
  fitted_at timestamptz NOT NULL,
  model jsonb NOT NULL
);

-- The model in use in each market. It is null when the market had too little to learn from.
CREATE TABLE diagnosis_markets (
  market text PRIMARY KEY,
  version text REFERENCES diagnosis_models,
  -- The start of each trading day, in epoch milliseconds.
  days json NOT NULL
);

-- Replaced as a whole by each end-of-day run.
CREATE TABLE diagnosis_stocks (
  symbol text PRIMARY KEY,
  market text NOT NULL,
  -- One byte for each of the market's days: the score from 0 to 100, or 255 for none.
  scores bytea NOT NULL,
  reading json,
  peers json NOT NULL
);

-- The scores that users could see before the open that followed the trade date, by symbol.
CREATE TABLE issued_scores (
  market text NOT NULL,
  trade_date date NOT NULL,
  version text NOT NULL REFERENCES diagnosis_models,
  scores json NOT NULL,
  PRIMARY KEY (market, trade_date)
);

-- The state of a market's daily bars when its end-of-day work last ran to the end.
CREATE TABLE daily_runs (
  market text PRIMARY KEY,
  bars_revision text NOT NULL
);
