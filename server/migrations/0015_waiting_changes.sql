CREATE TABLE "waiting_changes" (
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"change" jsonb NOT NULL
);
--> statement-breakpoint
CREATE INDEX "waiting_changes_kind_target_id_index" ON "waiting_changes" USING btree ("kind","target_id");--> statement-breakpoint
CREATE INDEX "last_taps_at_index" ON "last_taps" USING btree ("at");--> statement-breakpoint
CREATE INDEX "viewings_to_forget" ON "viewings" USING btree ("seen_at") WHERE not has_ever_liked;