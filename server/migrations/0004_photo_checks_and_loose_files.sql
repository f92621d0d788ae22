CREATE TABLE "loose_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"extensions" text[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "may_be_unused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "order_lines_image_id_index" ON "order_lines" USING btree ("image_id");--> statement-breakpoint
CREATE INDEX "photos_to_check" ON "media_files" USING btree ("id") WHERE may_be_unused;--> statement-breakpoint
ALTER TABLE "media_files" DROP COLUMN "is_only_avatar";--> statement-breakpoint
UPDATE products SET image_ids = '{}' WHERE hidden_by = 'seller';--> statement-breakpoint
UPDATE media_files SET may_be_unused = true WHERE kind = 'image' AND expires_at IS NULL;
