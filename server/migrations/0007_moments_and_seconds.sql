CREATE TABLE "video_seconds" (
	"video_id" uuid NOT NULL,
	"second" smallint NOT NULL,
	"watching_change" integer NOT NULL,
	"taps" integer NOT NULL,
	"link_taps" integer NOT NULL,
	CONSTRAINT "video_seconds_video_id_second_pk" PRIMARY KEY("video_id","second")
);
--> statement-breakpoint
CREATE TABLE "video_sale_seconds" (
	"video_id" uuid NOT NULL,
	"second" smallint NOT NULL,
	"sales_krw" bigint NOT NULL,
	"link_sales_krw" bigint NOT NULL,
	"earned_krw" bigint NOT NULL,
	CONSTRAINT "video_sale_seconds_video_id_second_pk" PRIMARY KEY("video_id","second")
);
--> statement-breakpoint
ALTER TABLE "last_taps" ADD COLUMN "tap_second" smallint;--> statement-breakpoint
ALTER TABLE "last_taps" ADD COLUMN "via_link" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "tap_second" smallint;--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "via_link" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "attributed_sales" ADD COLUMN "tap_second" smallint;--> statement-breakpoint
ALTER TABLE "attributed_sales" ADD COLUMN "via_link" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "has_small_rendition" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "moments" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "videos_to_shrink" ON "videos" USING btree ("id") WHERE status = 'published' and not has_small_rendition;--> statement-breakpoint
-- Earlier taps and sales name no second, and count in a timeline's totals only.
INSERT INTO "video_seconds" SELECT video_id, -1, 0, sum(product_clicks), 0 FROM "video_days" GROUP BY video_id;--> statement-breakpoint
INSERT INTO "video_sale_seconds" SELECT video_id, -1, sum(sales_krw), 0, sum(earned_krw) FROM "video_sale_days" GROUP BY video_id;
