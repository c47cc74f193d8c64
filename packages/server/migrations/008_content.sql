-- Readers see a piece unless it is hidden. One that has never been published is a draft. Publishing it for the first
-- time gives it a new position, so that it comes first. Pieces belong to the publisher, and name no account.

CREATE TABLE briefings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  date date NOT NULL UNIQUE,
  review text NOT NULL,
  outlook text NOT NULL,
  news text NOT NULL,
  watch text NOT NULL,
  hidden boolean NOT NULL,
  created_at timestamptz NOT NULL,
  published_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  position bigint GENERATED ALWAYS AS IDENTITY
);

CREATE TABLE topics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  date date NOT NULL,
  title text NOT NULL,
  sector text NOT NULL,
  logic text NOT NULL,
  symbols text[] NOT NULL,
  hidden boolean NOT NULL,
  created_at timestamptz NOT NULL,
  published_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  position bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX topics_order ON topics (date, position);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  date date NOT NULL,
  broker_name text NOT NULL,
  symbol text NOT NULL REFERENCES securities,
  title text NOT NULL,
  rating text NOT NULL CHECK (rating IN ('buy', 'hold', 'sell')),
  target_price numeric,
  summary text NOT NULL,
  hidden boolean NOT NULL,
  created_at timestamptz NOT NULL,
  published_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  position bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX reports_order ON reports (date, position);

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_handle text NOT NULL,
  body text NOT NULL,
  symbols text[] NOT NULL,
  hidden boolean NOT NULL,
  created_at timestamptz NOT NULL,
  published_at timestamptz,
  version integer NOT NULL DEFAULT 1,
  position bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX posts_order ON posts (position);
