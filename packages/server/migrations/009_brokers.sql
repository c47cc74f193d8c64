CREATE TABLE broker_seats (
  id text PRIMARY KEY,
  name text NOT NULL,
  name_zh text
);

-- Only the latest state of each side is kept. It is rewritten all day and the feed soon sends it again, so it is
-- not worth logging.
CREATE UNLOGGED TABLE book_sides (
  symbol text COLLATE "C" NOT NULL,
  side text NOT NULL CHECK (side IN ('bid', 'ask')),
  ts timestamptz NOT NULL,
  levels json NOT NULL,
  PRIMARY KEY (symbol, side)
) WITH (fillfactor = 50);
