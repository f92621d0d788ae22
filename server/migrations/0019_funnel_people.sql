DROP INDEX "viewings_to_forget";--> statement-breakpoint
ALTER TABLE "viewings" ADD COLUMN "tapped_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "viewings_video_id_index" ON "viewings" USING btree ("video_id");--> statement-breakpoint
CREATE INDEX "sales_video_id_paid_at_index" ON "sales" USING btree ("video_id","paid_at") WHERE video_id is not null;--> statement-breakpoint
CREATE INDEX "viewings_to_forget" ON "viewings" USING btree (greatest(seen_at, tapped_at)) WHERE not has_ever_liked;
--> statement-breakpoint
-- Of earlier taps, the last week's are known, and each member's latest on a product.
INSERT INTO viewings (user_id, video_id, tapped_at)
SELECT user_id, video_id, max(at) FROM (
  SELECT user_id, video_id, at FROM video_events WHERE type = 'product_click'
  UNION ALL SELECT user_id, video_id, at FROM last_taps
) taps
WHERE user_id IN (SELECT id FROM users WHERE deleted_at IS NULL)
GROUP BY user_id, video_id
ON CONFLICT (user_id, video_id) DO UPDATE SET tapped_at = excluded.tapped_at;
