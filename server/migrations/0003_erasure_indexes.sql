CREATE INDEX "payment_reasons_by_user" ON "payments" USING btree ("decided_by") WHERE "payments"."decision_reason" is not null;--> statement-breakpoint
CREATE INDEX "order_reasons_by_user" ON "order_history" USING btree ("by_user") WHERE "order_history"."reason" is not null;--> statement-breakpoint
CREATE INDEX "orders_by_salesman" ON "orders" USING btree ("salesman_id");--> statement-breakpoint
-- `migrate` makes it again, with a second parameter.
DROP FUNCTION IF EXISTS signed_in_user(uuid);
