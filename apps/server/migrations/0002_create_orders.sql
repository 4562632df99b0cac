CREATE TABLE "customer_order_lines" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"unit_price" integer NOT NULL,
	"tax_rate" numeric NOT NULL,
	"reserved" integer NOT NULL,
	"reserved_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "customer_order_lines_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "customer_orders" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"customer_label" text NOT NULL,
	"contact_note" text,
	"status" text NOT NULL,
	"deposit" integer NOT NULL,
	"due_date" date,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "customer_orders_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "purchase_lines" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"po_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty_ordered" integer NOT NULL,
	"qty_received" integer NOT NULL,
	"unit_cost" integer NOT NULL,
	"tax_rate" numeric NOT NULL,
	"customer_order_line_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchase_lines_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"supplier_id" uuid NOT NULL,
	"number" integer,
	"status" text NOT NULL,
	"note" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sent_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "purchase_orders_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "receipt_lines" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"receipt_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"purchase_line_id" uuid,
	"qty" integer NOT NULL,
	"unit_cost" integer NOT NULL,
	CONSTRAINT "receipt_lines_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"po_id" uuid,
	"supplier_id" uuid,
	"invoice_number" text,
	"member_id" uuid NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "receipts_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "suppliers" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"name" text NOT NULL,
	"contact_note" text,
	"lead_days" integer NOT NULL,
	"account_number" text,
	"discount_rate" numeric NOT NULL,
	"archived" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "suppliers_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "reserved" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "supplier_id" uuid;--> statement-breakpoint
ALTER TABLE "customer_order_lines" ADD CONSTRAINT "customer_order_lines_order_fk" FOREIGN KEY ("store_id","order_id") REFERENCES "public"."customer_orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_order_lines" ADD CONSTRAINT "customer_order_lines_product_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_orders" ADD CONSTRAINT "customer_orders_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_lines" ADD CONSTRAINT "purchase_lines_order_fk" FOREIGN KEY ("store_id","po_id") REFERENCES "public"."purchase_orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_lines" ADD CONSTRAINT "purchase_lines_product_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_lines" ADD CONSTRAINT "purchase_lines_customer_line_fk" FOREIGN KEY ("store_id","customer_order_line_id") REFERENCES "public"."customer_order_lines"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_supplier_fk" FOREIGN KEY ("store_id","supplier_id") REFERENCES "public"."suppliers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_member_fk" FOREIGN KEY ("store_id","created_by") REFERENCES "public"."members"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_receipt_fk" FOREIGN KEY ("store_id","receipt_id") REFERENCES "public"."receipts"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_product_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_purchase_line_fk" FOREIGN KEY ("store_id","purchase_line_id") REFERENCES "public"."purchase_lines"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_order_fk" FOREIGN KEY ("store_id","po_id") REFERENCES "public"."purchase_orders"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_supplier_fk" FOREIGN KEY ("store_id","supplier_id") REFERENCES "public"."suppliers"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_member_fk" FOREIGN KEY ("store_id","member_id") REFERENCES "public"."members"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suppliers" ADD CONSTRAINT "suppliers_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "customer_order_lines_sync_index" ON "customer_order_lines" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "customer_order_lines_order_index" ON "customer_order_lines" USING btree ("order_id","store_id") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "customer_order_lines_product_index" ON "customer_order_lines" USING btree ("product_id","store_id") WHERE product_id is not null;--> statement-breakpoint
CREATE INDEX "customer_orders_sync_index" ON "customer_orders" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "purchase_lines_sync_index" ON "purchase_lines" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "purchase_lines_order_index" ON "purchase_lines" USING btree ("po_id","store_id") WHERE po_id is not null;--> statement-breakpoint
CREATE INDEX "purchase_lines_product_index" ON "purchase_lines" USING btree ("product_id","store_id") WHERE product_id is not null;--> statement-breakpoint
CREATE INDEX "purchase_lines_customer_line_index" ON "purchase_lines" USING btree ("customer_order_line_id","store_id") WHERE customer_order_line_id is not null;--> statement-breakpoint
CREATE INDEX "purchase_orders_sync_index" ON "purchase_orders" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "purchase_orders_supplier_index" ON "purchase_orders" USING btree ("supplier_id","store_id") WHERE supplier_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "purchase_orders_number_index" ON "purchase_orders" USING btree ("store_id","number") WHERE number > 0;--> statement-breakpoint
CREATE INDEX "receipt_lines_sync_index" ON "receipt_lines" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "receipt_lines_receipt_index" ON "receipt_lines" USING btree ("receipt_id","store_id") WHERE receipt_id is not null;--> statement-breakpoint
CREATE INDEX "receipt_lines_product_index" ON "receipt_lines" USING btree ("product_id","store_id") WHERE product_id is not null;--> statement-breakpoint
CREATE INDEX "receipt_lines_purchase_line_index" ON "receipt_lines" USING btree ("purchase_line_id","store_id") WHERE purchase_line_id is not null;--> statement-breakpoint
CREATE INDEX "receipts_sync_index" ON "receipts" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "receipts_order_index" ON "receipts" USING btree ("po_id","store_id") WHERE po_id is not null;--> statement-breakpoint
CREATE INDEX "receipts_supplier_index" ON "receipts" USING btree ("supplier_id","store_id") WHERE supplier_id is not null;--> statement-breakpoint
CREATE INDEX "suppliers_sync_index" ON "suppliers" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;