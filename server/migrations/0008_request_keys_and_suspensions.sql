CREATE TABLE "request_keys" (
	"digest" text PRIMARY KEY NOT NULL,
	"created_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "comments" ADD COLUMN "hidden" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "presets" ADD COLUMN "active" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "recipes" ADD COLUMN "active" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "request_keys_expires_at_index" ON "request_keys" USING btree ("expires_at");--> statement-breakpoint
CREATE TRIGGER other_member_is_not_deleted BEFORE INSERT ON suspensions
  FOR EACH ROW WHEN (is_deleted(NEW.member_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Only 3 of one member's comments on a video count towards its ranking.
UPDATE video_stats SET reactions = reactions - excess.comments
FROM (
  SELECT video_id, sum(written - 3) AS comments
  FROM (
    SELECT video_id, count(*) AS written
    FROM comments JOIN videos ON videos.id = video_id
    WHERE author_id <> creator_id
    GROUP BY video_id, author_id HAVING count(*) > 3
  ) authors
  GROUP BY video_id
) excess
WHERE excess.video_id = video_stats.video_id;
--> statement-breakpoint
-- A blocked member is no longer among the blocker's followers.
DELETE FROM follows USING blocks WHERE follower_id = blocked_id AND followee_id = blocker_id;
