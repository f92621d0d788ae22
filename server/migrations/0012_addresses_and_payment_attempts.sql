CREATE TABLE "saved_addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"address" jsonb NOT NULL,
	"is_chosen" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"return_key" uuid NOT NULL,
	"result_url" text NOT NULL,
	"memo" text,
	"approvals" integer DEFAULT 0 NOT NULL,
	"approving_since" timestamp (3) with time zone,
	"in_doubt_until" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone,
	CONSTRAINT "payment_attempts_returnKey_unique" UNIQUE("return_key")
);
--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "address" jsonb;--> statement-breakpoint
ALTER TABLE "saved_addresses" ADD CONSTRAINT "saved_addresses_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "saved_addresses_member_id_index" ON "saved_addresses" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_chosen_address" ON "saved_addresses" USING btree ("member_id") WHERE is_chosen;--> statement-breakpoint
CREATE INDEX "payment_attempts_checkout_id_index" ON "payment_attempts" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "payment_attempts_due_at_index" ON "payment_attempts" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
UPDATE orders SET address = checkouts.address FROM checkouts WHERE checkouts.id = checkout_id;--> statement-breakpoint
-- A shopper's last address becomes their first saved one. Its checkout's id is older than any new id.
INSERT INTO saved_addresses (id, member_id, address)
SELECT DISTINCT ON (buyer_id) id, buyer_id, address FROM checkouts
WHERE address IS NOT NULL ORDER BY buyer_id, id DESC;--> statement-breakpoint
ALTER TABLE "checkouts" DROP COLUMN "address";--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON saved_addresses
  FOR EACH ROW WHEN (is_deleted(NEW.member_id)) EXECUTE FUNCTION refuse_change();
