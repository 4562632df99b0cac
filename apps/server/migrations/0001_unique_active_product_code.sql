-- Deferred, because valid edits can move a code from one product to another within a transaction.
ALTER TABLE "products" ADD CONSTRAINT "products_active_code_exclusion"
  EXCLUDE USING btree ("code" WITH =, "store_id" WITH =) WHERE (NOT "archived")
  DEFERRABLE INITIALLY DEFERRED;
