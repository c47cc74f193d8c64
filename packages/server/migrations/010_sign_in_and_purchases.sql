CREATE TABLE identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_user ON identities (user_id);

-- Names no user, so that a token stays spent after its account is deleted.
CREATE TABLE spent_nonces (
  nonce text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Null once the code has been used.
  code_hash text,
  tries integer NOT NULL DEFAULT 0,
  -- When the last few codes were sent, the current one first.
  sent_at timestamptz[] NOT NULL
);

CREATE TABLE purchases (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  days integer NOT NULL,
  redeemed_at timestamptz NOT NULL
);
CREATE INDEX purchases_user ON purchases (user_id);
