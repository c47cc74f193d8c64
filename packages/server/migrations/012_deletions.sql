-- Where a deleted piece stood in its list, since a reader's next page may be asked for by its id.
CREATE TABLE deleted_pieces (
  id uuid PRIMARY KEY,
  date date,
  position bigint NOT NULL
);
