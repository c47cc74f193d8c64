CREATE TABLE watch_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  symbol text NOT NULL REFERENCES securities,
  position integer NOT NULL,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, symbol)
);
