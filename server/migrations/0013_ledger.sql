ALTER TABLE payouts RENAME TO recorded_payouts;
--> statement-breakpoint
ALTER INDEX payouts_pkey RENAME TO recorded_payouts_pkey;
--> statement-breakpoint
CREATE TABLE "balances" (
	"member_id" uuid NOT NULL,
	"role" text NOT NULL,
	"stripe" smallint NOT NULL,
	"pending_krw" bigint NOT NULL,
	"settled_krw" bigint NOT NULL,
	"payable_krw" bigint NOT NULL,
	"set_aside_krw" bigint NOT NULL,
	"paid_out_krw" bigint NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "balances_member_id_role_stripe_pk" PRIMARY KEY("member_id","role","stripe")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"role" text NOT NULL,
	"kind" text NOT NULL,
	"pending_krw" bigint NOT NULL,
	"settled_krw" bigint NOT NULL,
	"payable_krw" bigint NOT NULL,
	"set_aside_krw" bigint NOT NULL,
	"paid_out_krw" bigint NOT NULL,
	"order_id" uuid,
	"line_id" uuid,
	"units" integer,
	"reason" text,
	"payout_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entry_has_cause" CHECK (("ledger_entries"."order_id" is null) <> ("ledger_entries"."payout_id" is null)),
	CONSTRAINT "refund_has_reason" CHECK (("ledger_entries"."kind" = 'refund') = ("ledger_entries"."reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"order_id" uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"creator_id" uuid,
	"video_id" uuid,
	"tap_second" smallint,
	"via_link" boolean DEFAULT false NOT NULL,
	"product_id" uuid NOT NULL,
	"title" text NOT NULL,
	"unit_price_krw" integer NOT NULL,
	"qty" integer NOT NULL,
	"rate_percent" smallint NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"earning_id" uuid,
	"earning_status" text,
	"kept_qty" integer NOT NULL,
	"refund_reason" text,
	"stage" text NOT NULL,
	"shipped_at" timestamp (3) with time zone,
	"settles_by" timestamp (3) with time zone,
	"payable_at" timestamp (3) with time zone,
	"is_held" boolean NOT NULL,
	"payout_id" uuid,
	"is_prepaid" boolean NOT NULL,
	CONSTRAINT "sales_order_id_line_id_pk" PRIMARY KEY("order_id","line_id"),
	CONSTRAINT "kept_in_range" CHECK ("sales"."kept_qty" between 0 and "sales"."qty")
);
--> statement-breakpoint
CREATE TABLE "paydays" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"first_day" date NOT NULL,
	"every" text NOT NULL,
	CONSTRAINT "one_schedule" CHECK ("paydays"."id")
);
--> statement-breakpoint
CREATE TABLE "payout_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"downloaded_by" uuid,
	"downloaded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"run_id" uuid,
	"amount_krw" bigint NOT NULL,
	"creator_krw" bigint NOT NULL,
	"seller_krw" bigint NOT NULL,
	"earning_count" integer NOT NULL,
	"bank_name" text NOT NULL,
	"holder_name" text NOT NULL,
	"account_masked" text NOT NULL,
	"account_sealed" text,
	"status" text NOT NULL,
	"reference" text,
	"note" text,
	"operator_id" uuid NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "payout_is_positive" CHECK ("payouts"."amount_krw" > 0),
	CONSTRAINT "payout_adds_up" CHECK ("payouts"."amount_krw" = "payouts"."creator_krw" + "payouts"."seller_krw")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "business" jsonb;
--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_run_id_payout_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."payout_runs"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "ledger_entries_order_id_index" ON "ledger_entries" USING btree ("order_id");
--> statement-breakpoint
CREATE INDEX "entries_of_statement" ON "ledger_entries" USING btree ("member_id","role","at","id") WHERE kind in ('sale', 'refund', 'payout');
--> statement-breakpoint
CREATE INDEX "entries_by_time" ON "ledger_entries" USING btree ("at") WHERE kind in ('sale', 'refund', 'payout');
--> statement-breakpoint
CREATE UNIQUE INDEX "payout_ends_once" ON "ledger_entries" USING btree ("payout_id","role",(kind = 'set_aside')) WHERE payout_id is not null;
--> statement-breakpoint
CREATE INDEX "sales_creator_id_earning_id_index" ON "sales" USING btree ("creator_id","earning_id") WHERE earning_id is not null;
--> statement-breakpoint
CREATE INDEX "sales_creator_id_earning_status_earning_id_index" ON "sales" USING btree ("creator_id","earning_status","earning_id") WHERE earning_id is not null;
--> statement-breakpoint
CREATE INDEX "sales_awaiting_release" ON "sales" USING btree ("payable_at") WHERE stage = 'settled' and not is_held;
--> statement-breakpoint
CREATE INDEX "sales_awaiting_payout" ON "sales" USING btree ("creator_id") WHERE stage = 'payable' and earning_status = 'settled' and payout_id is null;
--> statement-breakpoint
CREATE INDEX "settled_sales_of_creator" ON "sales" USING btree ("creator_id") WHERE stage = 'settled';
--> statement-breakpoint
CREATE INDEX "settled_sales_of_seller" ON "sales" USING btree ("seller_id") WHERE stage = 'settled';
--> statement-breakpoint
CREATE INDEX "sales_payout_id_index" ON "sales" USING btree ("payout_id") WHERE payout_id is not null;
--> statement-breakpoint
CREATE INDEX "payouts_member_id_id_index" ON "payouts" USING btree ("member_id","id");
--> statement-breakpoint
CREATE INDEX "payouts_run_id_id_index" ON "payouts" USING btree ("run_id","id");
--> statement-breakpoint
CREATE INDEX "payouts_reference_index" ON "payouts" USING btree ("reference");
--> statement-breakpoint
CREATE UNIQUE INDEX "payout_key" ON "payouts" USING btree ("member_id","idempotency_key") WHERE idempotency_key is not null;
--> statement-breakpoint
-- Every paid line becomes a sale. The first release had one rate, 5%, and could refund only a whole
-- order. A claim window counts as closed if it was by the time of the shop's latest order step.
INSERT INTO sales (order_id, line_id, seller_id, creator_id, video_id, tap_second, via_link,
  product_id, title, unit_price_krw, qty, rate_percent, paid_at, earning_id, earning_status,
  kept_qty, refund_reason, stage, shipped_at, settles_by, payable_at, is_held, payout_id, is_prepaid)
SELECT orders.id, line.id, orders.seller_id, sale.creator_id, sale.video_id, sale.tap_second,
  coalesce(sale.via_link, false), line.product_id, line.title, line.unit_price_krw, line.qty,
  CASE WHEN sale.creator_id IS NULL THEN 0 ELSE 5 END, coalesce(earning.created_at, orders.paid_at),
  earning.id, earning.status,
  CASE WHEN cancelled.at IS NULL THEN line.qty ELSE 0 END,
  CASE WHEN cancelled.at IS NOT NULL THEN 'order_cancelled' END,
  CASE WHEN delivered.at IS NULL THEN 'pending'
    WHEN delivered.at + interval '168 hours' <= (SELECT max(at) FROM order_history) THEN 'payable'
    ELSE 'settled' END,
  coalesce(told.at, shipped.at), coalesce(earning.settles_by, shipped.at + interval '168 hours'),
  delivered.at + interval '168 hours', false, earning.payout_id, earning.payout_id IS NOT NULL
FROM orders
JOIN order_lines line ON line.order_id = orders.id
LEFT JOIN attributed_sales sale ON sale.line_id = line.id
LEFT JOIN earnings earning ON earning.line_id = line.id
LEFT JOIN earning_history told ON (told.earning_id, told.step) = (earning.id, 'shipped')
LEFT JOIN order_history shipped ON (shipped.order_id, shipped.status) = (orders.id, 'shipped')
LEFT JOIN order_history delivered ON (delivered.order_id, delivered.status) = (orders.id, 'delivered')
LEFT JOIN order_history cancelled ON (cancelled.order_id, cancelled.status) = (orders.id, 'cancelled')
WHERE orders.paid_at IS NOT NULL;
--> statement-breakpoint
INSERT INTO ledger_entries (id, member_id, role, kind, pending_krw, settled_krw, payable_krw,
  set_aside_krw, paid_out_krw, order_id, line_id, units, reason, at)
SELECT gen_random_uuid(), share.member_id, share.role, step.kind, share.krw * step.pending,
  share.krw * step.settled, share.krw * step.payable, 0, 0, sales.order_id, sales.line_id, step.units,
  CASE WHEN step.kind = 'refund' THEN sales.refund_reason END, step.at
FROM sales
LEFT JOIN earnings earning ON earning.line_id = sales.line_id
LEFT JOIN earning_history told ON told.earning_id = earning.id AND told.step IN ('settled', 'voided')
LEFT JOIN order_history ended
  ON ended.order_id = sales.order_id AND ended.status IN ('delivered', 'cancelled'),
LATERAL (VALUES
  (sales.creator_id, 'creator', coalesce(earning.amount_krw, 0), sales.is_prepaid),
  (sales.seller_id, 'seller', unit_price_krw::bigint * qty - coalesce(earning.amount_krw, 0), false)
) share (member_id, role, krw, is_prepaid),
LATERAL (VALUES
  ('sale', true, 1, 0, 0, qty, paid_at),
  ('refund', kept_qty = 0, -1, 0, 0, qty, coalesce(told.at, ended.at)),
  ('settlement', stage <> 'pending', -1, 1, share.is_prepaid::int, null, coalesce(told.at, ended.at)),
  ('release', stage = 'payable' AND NOT share.is_prepaid, 0, 0, 1, null, payable_at)
) step (kind, happened, pending, settled, payable, units, at)
WHERE share.krw > 0 AND step.happened;
--> statement-breakpoint
INSERT INTO payouts (id, member_id, amount_krw, creator_krw, seller_krw, earning_count, bank_name,
  holder_name, account_masked, status, reference, operator_id, created_at, ended_at)
SELECT id, creator_id, amount_krw, amount_krw, 0, earning_count, bank_name, '', account_masked,
  'paid', reference, operator_id, created_at, created_at
FROM recorded_payouts;
--> statement-breakpoint
INSERT INTO ledger_entries (id, member_id, role, kind, pending_krw, settled_krw, payable_krw,
  set_aside_krw, paid_out_krw, payout_id, at)
SELECT gen_random_uuid(), member_id, 'creator', kind, 0, 0, amount_krw * payable,
  amount_krw * set_aside, amount_krw * paid_out, id, created_at
FROM payouts,
  (VALUES ('set_aside', -1, 1, 0), ('payout', 0, -1, 1)) step (kind, payable, set_aside, paid_out);
--> statement-breakpoint
-- A creator keeps their version, since an open studio drops totals with a lower one.
INSERT INTO balances (member_id, role, stripe, pending_krw, settled_krw, payable_krw, set_aside_krw,
  paid_out_krw, version)
SELECT member_id, role, 0, sum(pending_krw), sum(settled_krw), sum(payable_krw), sum(set_aside_krw),
  sum(paid_out_krw), max(version)
FROM (
  SELECT member_id, role, pending_krw, settled_krw, payable_krw, set_aside_krw, paid_out_krw,
    1::bigint AS version
  FROM ledger_entries
  UNION ALL SELECT creator_id, 'creator', 0, 0, 0, 0, 0, version FROM earning_totals
) parts
GROUP BY member_id, role;
--> statement-breakpoint
DROP TABLE earning_history, earnings, earning_totals, attributed_sales, recorded_payouts;
--> statement-breakpoint
CREATE TRIGGER ledger_is_append_only BEFORE UPDATE OR DELETE ON ledger_entries
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER sale_is_frozen
  BEFORE DELETE OR UPDATE OF order_id, line_id, seller_id, creator_id, video_id, unit_price_krw, qty,
    rate_percent, paid_at, earning_id ON sales
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER refund_is_final BEFORE UPDATE OF kept_qty ON sales
  FOR EACH ROW WHEN (NEW.kept_qty > OLD.kept_qty) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER payout_is_frozen
  BEFORE DELETE OR UPDATE OF id, member_id, run_id, amount_krw, creator_krw, seller_krw ON payouts
  FOR EACH ROW EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER payout_leaves_open_once BEFORE UPDATE OF status ON payouts
  FOR EACH ROW WHEN (OLD.status <> 'open') EXECUTE FUNCTION refuse_change();
