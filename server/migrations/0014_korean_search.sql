DROP INDEX "products_search";--> statement-breakpoint
DROP INDEX "videos_search";--> statement-breakpoint
DROP INDEX "users_search";--> statement-breakpoint
-- Every run of one or two characters in a text, and in the same text with each syllable cut down to
-- its initial consonant. Its cost tells the planner to try other filters first.
CREATE OR REPLACE FUNCTION search_grams(haystack text) RETURNS text[]
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 500
RETURN ARRAY(
  SELECT DISTINCT substr(form, start, size)
  FROM unnest(ARRAY[haystack, regexp_replace(normalize(haystack, NFD), '[\u1161-\u11ff]', '', 'g')]) form,
    generate_series(1, length(form)) start, generate_series(1, 2) size
);
--> statement-breakpoint
-- The server's searchKey. Capitals outside ASCII are listed, since lower() skips them in some locales.
CREATE FUNCTION pg_temp.search_key(typed text) RETURNS text LANGUAGE sql STRICT
RETURN regexp_replace(
  lower(translate(
    normalize(regexp_replace(typed,
      '[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\U000e0000-\U000e0fff]',
      '', 'g'), NFKC),
    'ÀÁÂÃÄÅÆÇÈÉÊËÌÍÎÏÑÒÓÔÕÖØÙÚÛÜÝŒ', 'àáâãäåæçèéêëìíîïñòóôõöøùúûüýœ')),
  '[\s\u2028\u2029]', '', 'g');
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "shop_key" text;--> statement-breakpoint
UPDATE users SET shop_key = pg_temp.search_key(shop_name),
  search_text = pg_temp.search_key(handle) || E'\n' || pg_temp.search_key(substr(search_text, length(handle) + 1))
WHERE deleted_at IS NULL;--> statement-breakpoint
UPDATE products SET search_text = pg_temp.search_key(search_text);--> statement-breakpoint
UPDATE videos SET search_text = pg_temp.search_key(search_text);--> statement-breakpoint
DROP FUNCTION pg_temp.search_key;--> statement-breakpoint
CREATE INDEX "products_search" ON "products" USING gin (search_grams(search_text));--> statement-breakpoint
CREATE INDEX "videos_search" ON "videos" USING gin (search_grams(search_text));--> statement-breakpoint
ALTER TABLE "products" DROP CONSTRAINT "products_sellerId_requestHash_unique";--> statement-breakpoint
CREATE INDEX "shops_search" ON "users" USING gin (search_grams(shop_key));--> statement-breakpoint
CREATE INDEX "users_shop_key_index" ON "users" USING btree ("shop_key") WHERE shop_key is not null;--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin (search_grams(search_text));--> statement-breakpoint
ALTER TABLE "products" DROP COLUMN "request_hash";
