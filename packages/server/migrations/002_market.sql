-- Times in this file are epoch milliseconds, the form in which bars travel and are computed on.

CREATE TABLE securities (
  symbol text PRIMARY KEY,
  market text NOT NULL CHECK (market IN ('HK', 'US', 'FUT')),
  name text NOT NULL,
  name_zh text,
  currency text NOT NULL,
  lot_size integer NOT NULL,
  type text NOT NULL,
  sector text,
  status text NOT NULL DEFAULT 'listed' CHECK (status IN ('listed', 'suspended', 'delisted')),
  cbbc jsonb
);

-- Closed bars only, as they were given. Forming candles, weeks and adjustment are worked out on read.
-- The level 'part' holds auction rows and the minutes that they fold into.
CREATE TABLE bars (
  ts bigint NOT NULL,
  ends_at bigint NOT NULL,
  open float8 NOT NULL,
  high float8 NOT NULL,
  low float8 NOT NULL,
  close float8 NOT NULL,
  volume float8 NOT NULL,
  turnover float8,
  -- The end of the last row rolled into this one. Null for a bar given whole, which no roll-up replaces.
  rolled_through bigint,
  -- An import's prices already allow for every action before this time.
  adjusted_through bigint,
  level text COLLATE "C" NOT NULL,
  symbol text COLLATE "C" NOT NULL,
  PRIMARY KEY (level, symbol, ts)
);

-- Imported minutes age from the day of their import, not from the day on which they traded.
CREATE TABLE minute_imports (
  symbol text COLLATE "C" NOT NULL,
  starts_at bigint NOT NULL,
  ends_at bigint NOT NULL,
  imported_at bigint NOT NULL
);
CREATE INDEX minute_imports_symbol ON minute_imports (symbol);

-- Periods in which something has traded, and which the feed has not yet passed. Repeats are harmless, and without
-- a key the feed never waits for an import.
CREATE TABLE open_periods (
  venue text NOT NULL,
  "interval" text NOT NULL,
  ts bigint NOT NULL,
  -- Whether its bars arrived in time to fire alerts.
  live boolean NOT NULL
);

CREATE TABLE feed_progress (
  venue text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('quotes', 'bars', 'passed', 'pruned')),
  through bigint NOT NULL,
  PRIMARY KEY (venue, kind)
);

-- A symbol's last quote in each slot of a few seconds, kept for as long as delayed viewers need it.
CREATE TABLE quotes (
  slot bigint NOT NULL,
  ts bigint NOT NULL,
  last float8 NOT NULL,
  prev_close float8,
  open float8,
  high float8,
  low float8,
  volume float8,
  turnover float8,
  -- The slot's own range of last prices, for the forming candle.
  first_tick float8 NOT NULL,
  highest_tick float8 NOT NULL,
  lowest_tick float8 NOT NULL,
  symbol text COLLATE "C" NOT NULL,
  PRIMARY KEY (symbol, slot)
) WITH (fillfactor = 70);

CREATE TABLE corporate_actions (
  symbol text NOT NULL REFERENCES securities,
  ex_date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('split', 'dividend', 'delisting')),
  -- A split's ratio or a dividend's amount.
  size float8 NOT NULL,
  -- Whether alerts and the security's status have been brought in line with it.
  applied boolean NOT NULL DEFAULT false,
  -- What alerts have been scaled by so far, so that a corrected action makes up only the difference.
  applied_factor float8 NOT NULL DEFAULT 1,
  PRIMARY KEY (symbol, ex_date, kind)
);
CREATE INDEX corporate_actions_waiting ON corporate_actions (ex_date) WHERE NOT applied;

CREATE TABLE calendar_days (
  market text NOT NULL CHECK (market IN ('HK', 'US')),
  date date NOT NULL,
  kind text NOT NULL CHECK (kind IN ('closed', 'half', 'open')),
  close_time text,
  PRIMARY KEY (market, date)
);

-- What servers check their caches against. A subject's revision is the list of its ids. Writers add a row instead
-- of updating one, so they never wait for each other.
CREATE TABLE revisions (
  symbol text COLLATE "C" NOT NULL,
  subject text COLLATE "C" NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (symbol, subject, id)
);
