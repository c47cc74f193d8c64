CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text,
  password_hash text,
  display_name text NOT NULL,
  premium_until timestamptz,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'editor')),
  locale text NOT NULL,
  realtime_markets text[] NOT NULL DEFAULT '{HK,US,FUT}',
  created_at timestamptz NOT NULL
);

-- An address names only a password account. Google and Apple accounts are found by subject, and may share one.
CREATE UNIQUE INDEX users_password_email ON users (email) WHERE password_hash IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  previous_hash text UNIQUE,
  rotations integer NOT NULL DEFAULT 0,
  -- When the app first showed that the latest tokens had reached it.
  received_at timestamptz,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  outcome json,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, key)
);

-- Socket.IO's adapter keeps here the messages between servers that are too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
