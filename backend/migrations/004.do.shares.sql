-- The one lookup that does not start with a user: a viewer knows only the code.
CREATE UNIQUE INDEX shares_by_code ON shares (code);
