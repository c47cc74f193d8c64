-- One row per publication, holding only the figures that it gave. Readers carry earlier figures forward.
CREATE TABLE fundamentals (
  symbol text NOT NULL REFERENCES securities,
  published_at date NOT NULL,
  figures jsonb NOT NULL,
  PRIMARY KEY (symbol, published_at)
);

CREATE TABLE capital_flows (
  symbol text NOT NULL REFERENCES securities,
  date date NOT NULL,
  net_inflow double precision NOT NULL,
  main_net_inflow double precision,
  PRIMARY KEY (symbol, date)
);
