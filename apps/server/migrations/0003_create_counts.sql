CREATE TABLE "count_lines" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"count_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"expected" integer NOT NULL,
	"counted" integer NOT NULL,
	"entry_count" integer NOT NULL,
	"member_ids" jsonb NOT NULL,
	"first_scanned_at" timestamp with time zone,
	"last_scanned_at" timestamp with time zone,
	"reset_at" timestamp with time zone,
	"is_excluded" boolean NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"outcome" text,
	"variance" integer,
	"unit_cost" integer,
	"moved_since_qty" integer,
	"resulting_on_hand" integer,
	CONSTRAINT "count_lines_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "counts" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"name" text NOT NULL,
	"scope_location" text,
	"status" text NOT NULL,
	"started_by" uuid NOT NULL,
	"applied_at" timestamp with time zone,
	"variance_amount" bigint,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "counts_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
ALTER TABLE "count_lines" ADD CONSTRAINT "count_lines_count_fk" FOREIGN KEY ("store_id","count_id") REFERENCES "public"."counts"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "count_lines" ADD CONSTRAINT "count_lines_product_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counts" ADD CONSTRAINT "counts_member_fk" FOREIGN KEY ("store_id","started_by") REFERENCES "public"."members"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "count_lines_sync_index" ON "count_lines" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "count_lines_count_index" ON "count_lines" USING btree ("count_id","store_id") WHERE count_id is not null;--> statement-breakpoint
CREATE INDEX "count_lines_product_index" ON "count_lines" USING btree ("product_id","store_id") WHERE product_id is not null;--> statement-breakpoint
CREATE INDEX "counts_sync_index" ON "counts" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;