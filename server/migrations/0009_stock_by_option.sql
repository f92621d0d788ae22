CREATE TABLE "skus" (
	"id" uuid PRIMARY KEY NOT NULL,
	"product_id" uuid NOT NULL,
	"option" text,
	"price_krw" integer NOT NULL,
	"stock" integer NOT NULL,
	"taken" integer DEFAULT 0 NOT NULL,
	"is_marked_sold_out" boolean DEFAULT false NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "stock_not_negative" CHECK ("skus"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_holds" (
	"order_id" uuid NOT NULL,
	"sku_id" uuid NOT NULL,
	"units" integer NOT NULL,
	CONSTRAINT "stock_holds_order_id_sku_id_pk" PRIMARY KEY("order_id","sku_id")
);
--> statement-breakpoint
-- Each product gets one SKU that its options share, under the product's own id.
INSERT INTO skus (id, product_id, price_krw, stock, taken, is_marked_sold_out)
SELECT id, id, price_krw, stock, coalesce(taken, 0), stock = 0 AND last_reason IS NOT DISTINCT FROM 'edited'
FROM products LEFT JOIN (
  SELECT product_id AS id, -sum(units) FILTER (WHERE order_id IS NOT NULL) AS taken,
    (array_agg(reason ORDER BY id DESC))[1] AS last_reason
  FROM stock_moves GROUP BY product_id
) moved USING (id);
--> statement-breakpoint
INSERT INTO stock_holds (order_id, sku_id, units)
SELECT order_id, product_id, sum(qty) FROM order_lines JOIN orders ON orders.id = order_id
WHERE status = 'pending_payment' GROUP BY order_id, product_id;
--> statement-breakpoint
ALTER TABLE "order_lines" ADD COLUMN "sku_id" uuid;--> statement-breakpoint
UPDATE order_lines SET sku_id = product_id;--> statement-breakpoint
ALTER TABLE "order_lines" ALTER COLUMN "sku_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "stock_moves" DROP CONSTRAINT "stock_moves_product_id_products_id_fk";--> statement-breakpoint
ALTER TABLE "stock_moves" RENAME COLUMN "product_id" TO "sku_id";--> statement-breakpoint
ALTER INDEX "stock_moves_product_id_index" RENAME TO "stock_moves_sku_id_index";--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_sku_id_skus_id_fk" FOREIGN KEY ("sku_id") REFERENCES "public"."skus"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skus" ADD CONSTRAINT "skus_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "skus_product_id_index" ON "skus" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "stock_holds_sku_id_index" ON "stock_holds" USING btree ("sku_id");--> statement-breakpoint
ALTER TABLE "products" DROP CONSTRAINT "stock_not_negative";--> statement-breakpoint
ALTER TABLE "products" DROP COLUMN "price_krw";--> statement-breakpoint
ALTER TABLE "products" DROP COLUMN "stock";
