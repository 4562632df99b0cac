CREATE TABLE "deleted_store_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"store_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"created_by" uuid,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "catalog_books" (
	"isbn" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"author" text,
	"publisher" text,
	"category" text
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"role" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "invites_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"active" boolean NOT NULL,
	"last_synced_at" timestamp with time zone,
	CONSTRAINT "members_pk" PRIMARY KEY("store_id","id"),
	CONSTRAINT "members_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "product_aliases" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"product_id" uuid NOT NULL,
	CONSTRAINT "product_aliases_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"kind" text NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"author" text,
	"publisher" text,
	"category" text,
	"location" text,
	"retail_price" integer NOT NULL,
	"cost_price" integer NOT NULL,
	"tax_rate" numeric NOT NULL,
	"on_hand" integer NOT NULL,
	"reorder_level" integer NOT NULL,
	"notes" text,
	"archived" boolean NOT NULL,
	"last_counted_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "products_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"product_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" uuid,
	"member_id" uuid NOT NULL,
	"note" text,
	"is_correction" boolean NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "stock_movements_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "stores" (
	"id" uuid PRIMARY KEY NOT NULL,
	"latest_sync_version" bigint DEFAULT 1 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sync_version" bigint DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"default_tax_rate" numeric NOT NULL,
	"time_zone" text NOT NULL,
	"subscription_status" text NOT NULL,
	"subscription_ends_at" timestamp with time zone NOT NULL,
	"grace_ends_at" timestamp with time zone NOT NULL,
	"purge_at" timestamp with time zone,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	CONSTRAINT "deletions_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "edit_conflicts" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"kind" text NOT NULL,
	"table_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"field" text NOT NULL,
	"field_values" jsonb NOT NULL,
	"member_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "edit_conflicts_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
CREATE TABLE "push_results" (
	"store_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"status" text NOT NULL,
	"error_code" text,
	"error_message" text,
	CONSTRAINT "push_results_pk" PRIMARY KEY("store_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_fk" FOREIGN KEY ("store_id","member_id") REFERENCES "public"."members"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_member_fk" FOREIGN KEY ("store_id","member_id") REFERENCES "public"."members"("store_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_aliases" ADD CONSTRAINT "product_aliases_product_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_store_id_stores_id_fk" FOREIGN KEY ("store_id") REFERENCES "public"."stores"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_product_fk" FOREIGN KEY ("store_id","product_id") REFERENCES "public"."products"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_member_fk" FOREIGN KEY ("store_id","member_id") REFERENCES "public"."members"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edit_conflicts" ADD CONSTRAINT "edit_conflicts_member_fk" FOREIGN KEY ("store_id","member_id") REFERENCES "public"."members"("store_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_member_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "members_sync_index" ON "members" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "product_aliases_sync_index" ON "product_aliases" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "product_aliases_product_index" ON "product_aliases" USING btree ("product_id","store_id") WHERE product_id is not null;--> statement-breakpoint
CREATE INDEX "products_sync_index" ON "products" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "products_code_index" ON "products" USING btree ("code","store_id") WHERE code is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_sync_index" ON "stock_movements" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "stock_movements_product_index" ON "stock_movements" USING btree ("product_id","store_id") WHERE product_id is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_occurred_at_index" ON "stock_movements" USING btree ("store_id","occurred_at") WHERE occurred_at > '-infinity';--> statement-breakpoint
CREATE INDEX "deletions_sync_index" ON "deletions" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;--> statement-breakpoint
CREATE INDEX "edit_conflicts_sync_index" ON "edit_conflicts" USING btree ("store_id","sync_version","id") WHERE sync_version > 0;