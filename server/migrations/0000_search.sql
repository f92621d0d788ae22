-- Every run of one or two characters in a text. Its cost tells the planner to try other filters first.
CREATE FUNCTION search_grams(haystack text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 500
RETURN ARRAY(
  SELECT DISTINCT substr(haystack, start, size)
  FROM generate_series(1, length(haystack)) start, generate_series(1, 2) size
);
