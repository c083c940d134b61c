CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  display_name text NOT NULL,
  password_hash text,
  google_subject text UNIQUE,
  -- True if Google vouched that the linked Google account owns this row's email.
  google_owns_email boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  CHECK (password_hash IS NOT NULL OR google_subject IS NOT NULL)
);

-- An address identifies password accounts only. A Google account is identified by google_subject.
CREATE UNIQUE INDEX accounts_password_email ON accounts (email) WHERE password_hash IS NOT NULL;

CREATE TABLE access_tokens (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  token_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, token_hash)
);
CREATE INDEX access_tokens_expiry ON access_tokens (expires_at);

CREATE TABLE password_reset_codes (
  user_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- An authorization request that is waiting for Google's redirect.
CREATE TABLE google_authorizations (
  state_hash text PRIMARY KEY,
  nonce text NOT NULL,
  provider_code_verifier text NOT NULL,
  app_code_challenge text NOT NULL,
  return_url text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A verified identity that is waiting for the app to redeem its single-use code.
CREATE TABLE google_grants (
  code_hash text PRIMARY KEY,
  app_code_challenge text NOT NULL,
  identity jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The column layout is that of rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
