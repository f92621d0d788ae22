-- Initial consonants are indexed as the keyboard's letters, which folded text never holds. Looking
-- for a consonant as typed then no longer reads every row with a syllable that starts with it.
CREATE OR REPLACE FUNCTION search_grams(haystack text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 500
RETURN ARRAY(
  SELECT DISTINCT substr(form, start, size)
  FROM unnest(ARRAY[haystack, translate(
      regexp_replace(normalize(haystack, NFD), '[\u1161-\u11ff]', '', 'g'),
      normalize('ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ', NFKC), 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ')]) form,
    generate_series(1, length(form)) start, generate_series(1, 2) size
);
--> statement-breakpoint
REINDEX INDEX products_search;--> statement-breakpoint
REINDEX INDEX videos_search;--> statement-breakpoint
REINDEX INDEX users_search;--> statement-breakpoint
REINDEX INDEX shops_search;
