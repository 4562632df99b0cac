CREATE TABLE "return_lines" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"return_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"unit_cost" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "return_lines_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "supplier_returns" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"supplier_id" uuid NOT NULL,
	"status" text NOT NULL,
	"reference" text,
	"created_at" timestamp with time zone NOT NULL,
	"confirmed_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "supplier_returns_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
ALTER TABLE "return_lines" ADD CONSTRAINT "return_lines_return_fk" FOREIGN KEY ("store_id","return_id") REFERENCES "public"."supplier_returns"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "return_lines" ADD CONSTRAINT "return_lines_product_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_returns" ADD CONSTRAINT "supplier_returns_supplier_fk" FOREIGN KEY ("store_id","supplier_id") REFERENCES "public"."suppliers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "return_lines_sync_index" ON "return_lines" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "return_lines_return_index" ON "return_lines" USING btree ("return_id","store_id") WHERE return_id is not null;--> statement-breakpoint
CREATE INDEX "return_lines_product_index" ON "return_lines" USING btree ("product_id","store_id") WHERE product_id is not null;--> statement-breakpoint
CREATE INDEX "supplier_returns_sync_index" ON "supplier_returns" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "supplier_returns_supplier_index" ON "supplier_returns" USING btree ("supplier_id","store_id") WHERE supplier_id is not null;