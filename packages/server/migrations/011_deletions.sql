-- Where a deleted piece stood in its list, since a reader's next page may be asked for by its id.
CREATE TABLE deleted_pieces (
  id uuid PRIMARY KEY,
  date date,
  position bigint NOT NULL
);

-- Apple's, kept only to be revoked when the account is deleted. It is of no use without the operator's key.
ALTER TABLE identities ADD COLUMN refresh_token text;

-- The code that came with an identity token, from Apple's answer until the app signs in with that token.
CREATE TABLE apple_codes (
  token_hash text PRIMARY KEY,
  code text NOT NULL,
  redirect_uri text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
