ALTER TABLE "videos" ADD COLUMN "small_rendition_tried_at" timestamp (3) with time zone;--> statement-breakpoint
-- Its jobs only woke the workers. Every waiting render has its row in "renders".
DROP SCHEMA IF EXISTS "pgboss" CASCADE;--> statement-breakpoint
UPDATE "media_files"
SET "clip" = "clip" - 'soundStream' || jsonb_build_object('soundStreams', jsonb_path_query_array("clip", '$.soundStream ? (@ != null)'))
WHERE "clip" ? 'soundStream';
