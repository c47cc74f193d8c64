CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  symbol text COLLATE "C" NOT NULL REFERENCES securities,
  market text NOT NULL,
  -- The parts of the rule by which a sweep finds it.
  kind text COLLATE "C" NOT NULL GENERATED ALWAYS AS (rule ->> 'kind') STORED,
  threshold float8 GENERATED ALWAYS AS ((rule ->> 'threshold')::float8) STORED,
  period text COLLATE "C" GENERATED ALWAYS AS (rule ->> 'interval') STORED,
  rule_key uuid NOT NULL GENERATED ALWAYS AS (md5(rule::text)::uuid) STORED,
  premium boolean NOT NULL DEFAULT false,
  repeat text NOT NULL CHECK (repeat IN ('once', 'daily', 'everySignal')),
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'paused', 'triggered', 'expired')),
  -- Why the server paused it. Null when its owner did.
  paused_for text CHECK (paused_for IN ('planLapsed', 'noRealtime')),
  override_quiet_hours boolean NOT NULL DEFAULT false,
  -- Epoch milliseconds, like the bars that it is compared with.
  armed_at bigint NOT NULL,
  -- The trade date of its last firing.
  fired_on date,
  last_fired_at timestamptz,
  created_at timestamptz NOT NULL,
  rule jsonb NOT NULL,
  note text
) WITH (fillfactor = 90);
CREATE INDEX alerts_user ON alerts (user_id);
CREATE INDEX alerts_armed_levels ON alerts (symbol, kind, threshold) WHERE state = 'active' AND threshold IS NOT NULL;
CREATE INDEX alerts_armed_signals ON alerts (symbol, period, rule_key) WHERE state = 'active' AND period IS NOT NULL;

-- An event outlives its alert, so it keeps its own copy of the rule and the note.
CREATE TABLE alert_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  alert_id uuid NOT NULL,
  -- The period and start of the bar that fired it. Null on a notice.
  bar_key text COLLATE "C",
  symbol text NOT NULL,
  market text NOT NULL,
  fired_at timestamptz NOT NULL,
  delivery text NOT NULL CHECK (delivery IN ('pending', 'delivered', 'muted', 'quietHours', 'noDevice', 'failed')),
  -- By the system's time, on which retries run.
  queued_at timestamptz NOT NULL DEFAULT now(),
  read boolean NOT NULL DEFAULT false,
  rule jsonb NOT NULL,
  note text,
  facts json NOT NULL,
  UNIQUE (alert_id, bar_key)
);
CREATE INDEX alert_events_history ON alert_events (user_id, position);
CREATE INDEX alert_events_pending ON alert_events (queued_at) WHERE delivery = 'pending';

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Each holds only what the user has changed from the defaults.
  push jsonb NOT NULL,
  quiet_hours jsonb NOT NULL
);

CREATE TABLE devices (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  registered_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX devices_session ON devices (session_id);
