CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "hidden_items" (
	"user_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	CONSTRAINT "hidden_items_user_id_target_id_pk" PRIMARY KEY("user_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "preference_items" (
	"id" smallint PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"category_ko" text NOT NULL,
	"label" text NOT NULL,
	"label_ko" text NOT NULL,
	"emoji" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"contact" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" smallint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_preferences" (
	"user_id" uuid NOT NULL,
	"item_id" smallint NOT NULL,
	"hundredths" smallint NOT NULL,
	"chosen" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_preferences_user_id_item_id_pk" PRIMARY KEY("user_id","item_id"),
	CONSTRAINT "weight_in_range" CHECK ("user_preferences"."hundredths" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"contact" text,
	"handle" text NOT NULL,
	"has_chosen_handle" boolean DEFAULT false NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"avatar_url" text,
	"is_creator" boolean DEFAULT false NOT NULL,
	"shop_name" text,
	"search_text" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_contact_unique" UNIQUE("contact"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "chip_days" (
	"video_id" uuid NOT NULL,
	"day" date NOT NULL,
	"product_id" uuid NOT NULL,
	"product_clicks" integer NOT NULL,
	CONSTRAINT "chip_days_video_id_day_product_id_pk" PRIMARY KEY("video_id","day","product_id")
);
--> statement-breakpoint
CREATE TABLE "last_taps" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "last_taps_user_id_product_id_pk" PRIMARY KEY("user_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "video_days" (
	"video_id" uuid NOT NULL,
	"day" date NOT NULL,
	"creator_id" uuid NOT NULL,
	"views" integer NOT NULL,
	"watch_ms" bigint NOT NULL,
	"product_clicks" integer NOT NULL,
	CONSTRAINT "video_days_video_id_day_pk" PRIMARY KEY("video_id","day")
);
--> statement-breakpoint
CREATE TABLE "video_events" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"type" text NOT NULL,
	"product_id" uuid,
	"watch_ms" integer,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "video_events_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "viewings" (
	"user_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"counted_views" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"has_ever_liked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "viewings_user_id_video_id_pk" PRIMARY KEY("user_id","video_id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"price_krw" integer NOT NULL,
	"stock" integer NOT NULL,
	"image_ids" uuid[] NOT NULL,
	"options" text[] NOT NULL,
	"preference_item_ids" smallint[] NOT NULL,
	"hidden_by" text,
	"search_text" text NOT NULL,
	"request_hash" text,
	"changed_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "products_sellerId_requestHash_unique" UNIQUE("seller_id","request_hash"),
	CONSTRAINT "stock_not_negative" CHECK ("products"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"id" uuid PRIMARY KEY NOT NULL,
	"product_id" uuid NOT NULL,
	"units" integer NOT NULL,
	"reason" text NOT NULL,
	"order_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"pair" text,
	"video_id" uuid,
	"ends_at" timestamp (3) with time zone,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_pair_unique" UNIQUE("pair"),
	CONSTRAINT "dm_or_live" CHECK (case kind when 'dm' then pair is not null else video_id is not null and ends_at is not null end)
);
--> statement-breakpoint
CREATE TABLE "dm_sides" (
	"conversation_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"peer_id" uuid NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"last_message_id" uuid,
	CONSTRAINT "dm_sides_conversation_id_member_id_pk" PRIMARY KEY("conversation_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"text" text NOT NULL,
	"product_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_in_order" UNIQUE("conversation_id","seq"),
	CONSTRAINT "messages_sent_once" UNIQUE("sender_id","client_id","conversation_id")
);
--> statement-breakpoint
CREATE TABLE "cart_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"option" text,
	"qty" smallint NOT NULL,
	"unit_price_krw" integer NOT NULL,
	CONSTRAINT "cart_line" UNIQUE NULLS NOT DISTINCT("user_id","product_id","option")
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"buyer_id" uuid NOT NULL,
	"idempotency_key" text NOT NULL,
	"request_hash" text NOT NULL,
	"from_cart" boolean NOT NULL,
	"total_krw" bigint NOT NULL,
	"address" jsonb,
	"status" text NOT NULL,
	"payment_ref" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "checkout_key" UNIQUE("buyer_id","idempotency_key"),
	CONSTRAINT "paid_has_payment" CHECK ("checkouts"."status" <> 'paid' or "checkouts"."payment_ref" is not null)
);
--> statement-breakpoint
CREATE TABLE "local_payments" (
	"checkout_id" uuid NOT NULL,
	"status" text NOT NULL,
	"payment_ref" text NOT NULL,
	"amount_krw" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "local_payments_checkout_id_status_pk" PRIMARY KEY("checkout_id","status")
);
--> statement-breakpoint
CREATE TABLE "local_refunds" (
	"idempotency_key" text PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"amount_krw" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_history" (
	"order_id" uuid NOT NULL,
	"status" text NOT NULL,
	"move" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_history_order_id_status_pk" PRIMARY KEY("order_id","status")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"title" text NOT NULL,
	"image_id" uuid,
	"option" text,
	"qty" smallint NOT NULL,
	"unit_price_krw" integer NOT NULL,
	"preference_item_ids" smallint[] NOT NULL,
	"attributed_video_id" uuid,
	"creator_id" uuid,
	CONSTRAINT "line_is_positive" CHECK ("order_lines"."qty" > 0 and "order_lines"."unit_price_krw" > 0)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"shop_name" text NOT NULL,
	"status" text NOT NULL,
	"total_krw" bigint NOT NULL,
	"carrier" text,
	"tracking_no" text,
	"paid_at" timestamp (3) with time zone,
	"delivers_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"order_id" uuid,
	"payment_ref" text NOT NULL,
	"amount_krw" bigint NOT NULL,
	"due_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"last_error" text,
	"refunded_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_orderId_unique" UNIQUE("order_id"),
	CONSTRAINT "owed_or_refunded" CHECK (("refunds"."due_at" is null) <> ("refunds"."refunded_at" is null))
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"video_id" uuid NOT NULL,
	"author_id" uuid,
	"parent_id" uuid,
	"text" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"reply_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deleted_is_erased" CHECK (not deleted or (text = '' and author_id is null))
);
--> statement-breakpoint
CREATE TABLE "attributed_sales" (
	"line_id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"title" text NOT NULL,
	"unit_price_krw" integer NOT NULL,
	"qty" integer NOT NULL,
	"day" date NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "creator_sale_days" (
	"creator_id" uuid NOT NULL,
	"day" date NOT NULL,
	"orders" integer NOT NULL,
	"sales_krw" bigint NOT NULL,
	"earned_krw" bigint NOT NULL,
	CONSTRAINT "creator_sale_days_creator_id_day_pk" PRIMARY KEY("creator_id","day")
);
--> statement-breakpoint
CREATE TABLE "earning_history" (
	"earning_id" uuid NOT NULL,
	"step" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "earning_history_earning_id_step_pk" PRIMARY KEY("earning_id","step")
);
--> statement-breakpoint
CREATE TABLE "earning_totals" (
	"creator_id" uuid PRIMARY KEY NOT NULL,
	"pending_krw" bigint NOT NULL,
	"settled_krw" bigint DEFAULT 0 NOT NULL,
	"paid_out_krw" bigint DEFAULT 0 NOT NULL,
	"version" bigint DEFAULT 1 NOT NULL,
	CONSTRAINT "totals_in_range" CHECK ("earning_totals"."pending_krw" >= 0 and "earning_totals"."paid_out_krw" between 0 and "earning_totals"."settled_krw")
);
--> statement-breakpoint
CREATE TABLE "earnings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"line_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	"amount_krw" bigint NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"settles_by" timestamp (3) with time zone,
	"void_reason" text,
	"payout_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_earning_per_line" UNIQUE("line_id"),
	CONSTRAINT "earning_is_positive" CHECK ("earnings"."amount_krw" > 0),
	CONSTRAINT "void_has_reason" CHECK (("earnings"."status" = 'voided') = ("earnings"."void_reason" is not null)),
	CONSTRAINT "only_settled_is_paid" CHECK ("earnings"."payout_id" is null or "earnings"."status" = 'settled')
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"creator_id" uuid PRIMARY KEY NOT NULL,
	"bank_name" text NOT NULL,
	"holder_name" text NOT NULL,
	"account_masked" text NOT NULL,
	"account_sealed" text NOT NULL,
	"verified" boolean NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"amount_krw" bigint NOT NULL,
	"earning_count" integer NOT NULL,
	"bank_name" text NOT NULL,
	"account_masked" text NOT NULL,
	"reference" text NOT NULL,
	"operator_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_is_positive" CHECK ("payouts"."amount_krw" > 0)
);
--> statement-breakpoint
CREATE TABLE "video_sale_days" (
	"video_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"day" date NOT NULL,
	"orders" integer NOT NULL,
	"sales_krw" bigint NOT NULL,
	"earned_krw" bigint NOT NULL,
	CONSTRAINT "video_sale_days_video_id_day_product_id_pk" PRIMARY KEY("video_id","day","product_id")
);
--> statement-breakpoint
CREATE TABLE "feed_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"tab" text NOT NULL,
	"video_ids" uuid[] NOT NULL,
	"is_complete" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"bytes" bigint NOT NULL,
	"content_type" text NOT NULL,
	"clip" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"is_only_avatar" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_reporterId_targetId_unique" UNIQUE("reporter_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "operator_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_id" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "operators_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "search_queries" (
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "search_queries_user_id_text_pk" PRIMARY KEY("user_id","text")
);
--> statement-breakpoint
CREATE TABLE "closed_days" (
	"creator_id" uuid NOT NULL,
	"day" date NOT NULL,
	"views" integer NOT NULL,
	"watch_ms" bigint NOT NULL,
	"product_clicks" integer NOT NULL,
	CONSTRAINT "closed_days_creator_id_day_pk" PRIMARY KEY("creator_id","day")
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"user_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	CONSTRAINT "likes_user_id_video_id_pk" PRIMARY KEY("user_id","video_id")
);
--> statement-breakpoint
CREATE TABLE "presets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_ko" text NOT NULL,
	"params" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_tags" (
	"video_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	CONSTRAINT "product_tags_video_id_product_id_pk" PRIMARY KEY("video_id","product_id")
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_ko" text NOT NULL,
	"slots" jsonb NOT NULL,
	"preset_id" uuid
);
--> statement-breakpoint
CREATE TABLE "renders" (
	"video_id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"request_key" text,
	"request_hash" text NOT NULL,
	"edit" jsonb NOT NULL,
	"look" jsonb NOT NULL,
	"cover_ms" integer NOT NULL,
	"attempt_id" uuid,
	"attempts" smallint DEFAULT 0 NOT NULL,
	"lease_ends_at" timestamp (3) with time zone,
	CONSTRAINT "renders_creatorId_requestKey_unique" UNIQUE("creator_id","request_key")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"user_id" uuid NOT NULL,
	"video_id" uuid NOT NULL,
	CONSTRAINT "shares_user_id_video_id_pk" PRIMARY KEY("user_id","video_id")
);
--> statement-breakpoint
CREATE TABLE "video_stats" (
	"video_id" uuid PRIMARY KEY NOT NULL,
	"slot" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "video_stats_slot_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"views" integer DEFAULT 0 NOT NULL,
	"likes" integer DEFAULT 0 NOT NULL,
	"comments" integer DEFAULT 0 NOT NULL,
	"shares" integer DEFAULT 0 NOT NULL,
	"reactions" integer DEFAULT 0 NOT NULL,
	"changed_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"caption" text NOT NULL,
	"search_text" text NOT NULL,
	"visibility" text NOT NULL,
	"status" text NOT NULL,
	"duration_ms" integer NOT NULL,
	"media_id" uuid,
	"preset_id" uuid,
	"recipe_id" uuid,
	"failure" jsonb,
	"published_at" timestamp (3) with time zone,
	"premiere_id" uuid,
	"premiere_ends_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"used_at" bigint[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigint PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "socket_io_attachments_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_items" ADD CONSTRAINT "hidden_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_preferences" ADD CONSTRAINT "user_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dm_sides" ADD CONSTRAINT "dm_sides_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dm_sides" ADD CONSTRAINT "dm_sides_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dm_sides" ADD CONSTRAINT "dm_sides_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_items" ADD CONSTRAINT "cart_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earning_history" ADD CONSTRAINT "earning_history_earning_id_earnings_id_fk" FOREIGN KEY ("earning_id") REFERENCES "public"."earnings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earning_totals" ADD CONSTRAINT "earning_totals_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earnings" ADD CONSTRAINT "earnings_line_id_attributed_sales_line_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."attributed_sales"("line_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earnings" ADD CONSTRAINT "earnings_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_sessions" ADD CONSTRAINT "operator_sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_tags" ADD CONSTRAINT "product_tags_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_tags" ADD CONSTRAINT "product_tags_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_preset_id_presets_id_fk" FOREIGN KEY ("preset_id") REFERENCES "public"."presets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_stats" ADD CONSTRAINT "video_stats_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_index" ON "follows" USING btree ("followee_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_id_index" ON "refresh_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_expires_at_index" ON "refresh_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin (search_grams(search_text)) WHERE is_creator;--> statement-breakpoint
CREATE INDEX "creators" ON "users" USING btree ("id") WHERE is_creator;--> statement-breakpoint
CREATE INDEX "video_days_creator_id_day_index" ON "video_days" USING btree ("creator_id","day");--> statement-breakpoint
CREATE INDEX "video_events_at_index" ON "video_events" USING btree ("at");--> statement-breakpoint
CREATE INDEX "viewings_user_id_seen_at_index" ON "viewings" USING btree ("user_id","seen_at");--> statement-breakpoint
CREATE INDEX "products_seller_id_id_index" ON "products" USING btree ("seller_id","id");--> statement-breakpoint
CREATE INDEX "products_changed_in_index" ON "products" USING btree ("changed_in");--> statement-breakpoint
CREATE INDEX "products_search" ON "products" USING gin (search_grams(search_text));--> statement-breakpoint
CREATE INDEX "stock_moves_product_id_index" ON "stock_moves" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "dm_sides_member_id_last_message_id_index" ON "dm_sides" USING btree ("member_id","last_message_id");--> statement-breakpoint
CREATE INDEX "checkouts_buyer_id_id_index" ON "checkouts" USING btree ("buyer_id","id");--> statement-breakpoint
CREATE INDEX "checkouts_pending" ON "checkouts" USING btree ("buyer_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "checkouts_due_at_index" ON "checkouts" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "local_payments_due_at_index" ON "local_payments" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "order_lines_order_id_index" ON "order_lines" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "orders_checkout_id_index" ON "orders" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_id_index" ON "orders" USING btree ("buyer_id","id");--> statement-breakpoint
CREATE INDEX "orders_seller_id_id_index" ON "orders" USING btree ("seller_id","id") WHERE paid_at is not null;--> statement-breakpoint
CREATE INDEX "orders_seller_id_status_id_index" ON "orders" USING btree ("seller_id","status","id");--> statement-breakpoint
CREATE INDEX "orders_delivers_at_index" ON "orders" USING btree ("delivers_at") WHERE delivers_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "stray_payment" ON "refunds" USING btree ("checkout_id","payment_ref") WHERE order_id is null;--> statement-breakpoint
CREATE INDEX "refunds_due_at_index" ON "refunds" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "comments_top_level" ON "comments" USING btree ("video_id","id") WHERE parent_id is null;--> statement-breakpoint
CREATE INDEX "comments_replies" ON "comments" USING btree ("parent_id","id") WHERE parent_id is not null;--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "attributed_sales_order_id_index" ON "attributed_sales" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_ending_per_earning" ON "earning_history" USING btree ("earning_id") WHERE step in ('settled', 'voided');--> statement-breakpoint
CREATE INDEX "earnings_order_id_index" ON "earnings" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "earnings_creator_id_id_index" ON "earnings" USING btree ("creator_id","id");--> statement-breakpoint
CREATE INDEX "earnings_creator_id_status_id_index" ON "earnings" USING btree ("creator_id","status","id");--> statement-breakpoint
CREATE INDEX "payouts_creator_id_id_index" ON "payouts" USING btree ("creator_id","id");--> statement-breakpoint
CREATE INDEX "feed_orders_expires_at_index" ON "feed_orders" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "media_files_owner_id_index" ON "media_files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_files_expires_at_index" ON "media_files" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "reports_status_id_index" ON "reports" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "reports_target_id_index" ON "reports" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "operator_sessions_operator_id_index" ON "operator_sessions" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "product_tags_product_id_video_id_index" ON "product_tags" USING btree ("product_id","video_id");--> statement-breakpoint
CREATE INDEX "renders_lease_ends_at_index" ON "renders" USING btree ("lease_ends_at");--> statement-breakpoint
CREATE INDEX "video_stats_changed_in_index" ON "video_stats" USING btree ("changed_in");--> statement-breakpoint
CREATE INDEX "video_stats_slot_index" ON "video_stats" USING btree ("slot");--> statement-breakpoint
CREATE INDEX "videos_creator_id_id_index" ON "videos" USING btree ("creator_id","id");--> statement-breakpoint
CREATE INDEX "videos_search" ON "videos" USING gin (search_grams(search_text));--> statement-breakpoint
CREATE INDEX "videos_failed" ON "videos" USING btree ("id") WHERE status = 'failed';--> statement-breakpoint
CREATE INDEX "videos_to_delete" ON "videos" USING btree ("id") WHERE status = 'removed' and media_id is not null;--> statement-breakpoint
CREATE INDEX "allowances_expires_at_index" ON "allowances" USING btree ("expires_at");