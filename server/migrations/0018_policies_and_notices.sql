CREATE TABLE "agreements" (
	"user_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "agreements_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "removal_notices" (
	"video_id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"reason" text
);
--> statement-breakpoint
CREATE TABLE "marketplace" (
	"id" boolean PRIMARY KEY NOT NULL,
	"support_contact" text,
	"business" jsonb,
	CONSTRAINT "one_row" CHECK (id)
);
--> statement-breakpoint
CREATE TABLE "policy_versions" (
	"version" integer PRIMARY KEY NOT NULL,
	"terms" text NOT NULL,
	"privacy" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refused_words" (
	"id" uuid PRIMARY KEY NOT NULL,
	"word" text NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "refused_words_key_unique" UNIQUE("key")
);
--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agreements" ADD CONSTRAINT "agreements_version_policy_versions_version_fk" FOREIGN KEY ("version") REFERENCES "public"."policy_versions"("version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removal_notices" ADD CONSTRAINT "removal_notices_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removal_notices" ADD CONSTRAINT "removal_notices_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "removal_notices_creator_id_index" ON "removal_notices" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "reports_author_id_id_index" ON "reports" USING btree ("author_id","id");--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON agreements
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER other_member_is_not_deleted BEFORE INSERT ON removal_notices
  FOR EACH ROW WHEN (is_deleted(NEW.creator_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
UPDATE reports SET author_id = (
  SELECT id FROM users WHERE deleted_at IS NULL AND id = coalesce(
    (SELECT creator_id FROM videos WHERE id = target_id),
    (SELECT author_id FROM comments WHERE id = target_id),
    (SELECT sender_id FROM messages WHERE id = target_id),
    target_id));
