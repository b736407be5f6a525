DROP INDEX "payments_by_time";--> statement-breakpoint
DROP INDEX "payments_by_retailer";--> statement-breakpoint
DROP INDEX "payments_by_status";--> statement-breakpoint
DROP INDEX "payments_by_day";--> statement-breakpoint
DROP INDEX "orders_by_retailer";--> statement-breakpoint
DROP INDEX "orders_by_status";--> statement-breakpoint
DROP INDEX "orders_by_day";--> statement-breakpoint
CREATE INDEX "payments_by_retailer" ON "payments" USING btree ("retailer_id","paid_on","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_status" ON "payments" USING btree ("status","paid_on","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_day" ON "payments" USING btree ("paid_on","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_retailer" ON "orders" USING btree ("retailer_id","placed_on","number");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("status","placed_on","number");--> statement-breakpoint
CREATE INDEX "orders_by_day" ON "orders" USING btree ("placed_on","number");