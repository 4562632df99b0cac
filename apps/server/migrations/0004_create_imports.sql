CREATE TABLE "catalog_authors" (
	"key" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_sales" (
	"store_id" uuid NOT NULL,
	"sale_date" date NOT NULL,
	"id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"is_refund" boolean NOT NULL,
	"is_daily_total" boolean NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "imported_sales_pk" PRIMARY KEY("store_id","sale_date","id")
);
--> statement-breakpoint
ALTER TABLE "catalog_books" ADD COLUMN "author_keys" text[];--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "sku" text;--> statement-breakpoint
ALTER TABLE "stores" ADD COLUMN "sales_source" text DEFAULT 'app' NOT NULL;--> statement-breakpoint
ALTER TABLE "imported_sales" ADD CONSTRAINT "imported_sales_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;