ALTER TABLE "video_days" ADD COLUMN "visitor_views" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "closed_days" ADD COLUMN "visitor_views" integer DEFAULT 0 NOT NULL;