CREATE TYPE "public"."claim_kind" AS ENUM('redemption', 'product_issue');--> statement-breakpoint
CREATE TYPE "public"."claim_status" AS ENUM('submitted', 'approved', 'rejected', 'fulfilled');--> statement-breakpoint
CREATE TYPE "public"."commission_status" AS ENUM('accrued', 'paid');--> statement-breakpoint
CREATE TYPE "public"."ledger_entry_type" AS ENUM('bill', 'payment', 'advance', 'credit_note', 'charge', 'reversal');--> statement-breakpoint
CREATE TYPE "public"."payment_mode" AS ENUM('cash', 'bank_transfer', 'cheque', 'upi');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending_verification', 'verified', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."campaign_status" AS ENUM('draft', 'pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('placed', 'confirmed', 'dispatched', 'delivered', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."points_reason" AS ENUM('scan', 'order', 'redemption', 'adjustment');--> statement-breakpoint
CREATE TYPE "public"."points_status" AS ENUM('pending', 'posted', 'reversed');--> statement-breakpoint
CREATE TYPE "public"."batch_status" AS ENUM('active', 'inactive', 'recalled');--> statement-breakpoint
CREATE TYPE "public"."scan_result" AS ENUM('genuine', 'duplicate', 'invalid');--> statement-breakpoint
CREATE TYPE "public"."deletion_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('admin', 'salesman', 'retailer', 'mechanic');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('pending', 'active', 'suspended');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"record_type" text NOT NULL,
	"record_id" uuid NOT NULL,
	"owner_id" uuid,
	"changes" jsonb NOT NULL,
	"personal_fields" text[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "prices" (
	"product_id" uuid NOT NULL,
	"region_id" uuid NOT NULL,
	"unit_price_paise" bigint NOT NULL,
	"mrp_paise" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "prices_pkey" PRIMARY KEY("product_id","region_id"),
	CONSTRAINT "price_within_mrp" CHECK ("prices"."unit_price_paise" between 1 and "prices"."mrp_paise")
);
--> statement-breakpoint
ALTER TABLE "prices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"part_number" text NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"vehicle_fit" text NOT NULL,
	"image_url" text,
	"active" boolean DEFAULT true NOT NULL,
	"search_key" text GENERATED ALWAYS AS (lower(regexp_replace(coalesce(part_number, ''), '[[:space:]-]', '', 'g')) || ' ' || lower(regexp_replace(coalesce(name, ''), '[[:space:]-]', '', 'g')) || ' ' || lower(regexp_replace(coalesce(category, ''), '[[:space:]-]', '', 'g')) || ' ' || lower(regexp_replace(coalesce(vehicle_fit, ''), '[[:space:]-]', '', 'g'))) STORED NOT NULL
);
--> statement-breakpoint
ALTER TABLE "products" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "claim_photos" (
	"claim_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"photo_url" text NOT NULL,
	CONSTRAINT "claim_photos_pkey" PRIMARY KEY("claim_id","position")
);
--> statement-breakpoint
ALTER TABLE "claim_photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "claim_kind" NOT NULL,
	"incentive_id" uuid,
	"incentive_title" text,
	"points_cost" integer,
	"scan_id" uuid,
	"description" text NOT NULL,
	"status" "claim_status" DEFAULT 'submitted' NOT NULL,
	"decision_reason" text,
	"decided_by" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"decided_at" timestamp with time zone,
	"fulfilled_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "claims" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "incentives" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"points_cost" integer NOT NULL,
	"stock" integer NOT NULL,
	"image_url" text,
	"active" boolean DEFAULT true NOT NULL,
	"search_key" text GENERATED ALWAYS AS (lower(regexp_replace(coalesce(title, ''), '[[:space:]-]', '', 'g'))) STORED NOT NULL,
	CONSTRAINT "stock_not_negative" CHECK ("incentives"."stock" >= 0)
);
--> statement-breakpoint
ALTER TABLE "incentives" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "client_writes" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"body_hash" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "client_writes_pkey" PRIMARY KEY("user_id","client_id")
);
--> statement-breakpoint
ALTER TABLE "client_writes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "commission_rates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"salesman_id" uuid,
	"rate" integer NOT NULL,
	CONSTRAINT "one_rate_each" UNIQUE NULLS NOT DISTINCT("salesman_id")
);
--> statement-breakpoint
ALTER TABLE "commission_rates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "commissions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"salesman_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"region_id" uuid NOT NULL,
	"shop_name" text,
	"order_number" integer NOT NULL,
	"order_total_paise" bigint NOT NULL,
	"returned_paise" bigint,
	"rate" integer NOT NULL,
	"amount_paise" bigint NOT NULL,
	"status" "commission_status" DEFAULT 'accrued' NOT NULL,
	"date" date NOT NULL,
	"paid_on" date
);
--> statement-breakpoint
ALTER TABLE "commissions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "targets" (
	"salesman_id" uuid NOT NULL,
	"month" date NOT NULL,
	"amount_paise" bigint NOT NULL,
	CONSTRAINT "targets_pkey" PRIMARY KEY("salesman_id","month")
);
--> statement-breakpoint
ALTER TABLE "targets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "follow_ups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"salesman_id" uuid NOT NULL,
	"retailer_id" uuid NOT NULL,
	"note" text NOT NULL,
	"next_date" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "follow_ups" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY NOT NULL,
	"retailer_id" uuid NOT NULL,
	"order_id" uuid,
	"bill_no" text NOT NULL,
	"amount_paise" bigint NOT NULL,
	"bill_date" date NOT NULL,
	"due_date" date NOT NULL,
	"financial_year" integer GENERATED ALWAYS AS (extract(year from bill_date - interval '3 months')) STORED NOT NULL,
	"file_url" text,
	"reversed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"retailer_id" uuid NOT NULL,
	"type" "ledger_entry_type" NOT NULL,
	"ref_id" uuid NOT NULL,
	"reference" text DEFAULT '' NOT NULL,
	"mode" "payment_mode",
	"debit_paise" bigint DEFAULT 0 NOT NULL,
	"credit_paise" bigint DEFAULT 0 NOT NULL,
	"date" date NOT NULL,
	"due_date" date,
	"bill_id" uuid,
	"order_id" uuid,
	"returned_value_paise" bigint,
	"reverses_id" uuid,
	"reason" text,
	CONSTRAINT "debit_or_credit" CHECK (least("ledger_entries"."debit_paise", "ledger_entries"."credit_paise") = 0 and "ledger_entries"."debit_paise" <> "ledger_entries"."credit_paise")
);
--> statement-breakpoint
ALTER TABLE "ledger_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "open_items" (
	"entry_id" uuid PRIMARY KEY NOT NULL,
	"retailer_id" uuid NOT NULL,
	"due_date" date NOT NULL,
	"open_paise" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "open_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"retailer_id" uuid NOT NULL,
	"region_id" uuid NOT NULL,
	"amount_paise" bigint NOT NULL,
	"mode" "payment_mode" NOT NULL,
	"reference" text DEFAULT '' NOT NULL,
	"paid_on" date NOT NULL,
	"bill_id" uuid,
	"receipt_url" text,
	"status" "payment_status" DEFAULT 'pending_verification' NOT NULL,
	"bounced" boolean DEFAULT false NOT NULL,
	"decision_reason" text,
	"decided_by" uuid,
	"recorded_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payment_is_positive" CHECK ("payments"."amount_paise" > 0),
	CONSTRAINT "bounced_is_rejected" CHECK (not "payments"."bounced" or "payments"."status" = 'rejected')
);
--> statement-breakpoint
ALTER TABLE "payments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"url" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"attached_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"roles" text[] NOT NULL,
	"region_ids" uuid[] NOT NULL,
	"push" boolean NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "announcements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"image_url" text NOT NULL,
	"region_ids" uuid[] NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"status" "campaign_status" DEFAULT 'draft' NOT NULL,
	"decision_reason" text,
	"decided_at" timestamp with time zone,
	"search_key" text GENERATED ALWAYS AS (lower(regexp_replace(coalesce(title, ''), '[[:space:]-]', '', 'g'))) STORED NOT NULL
);
--> statement-breakpoint
ALTER TABLE "campaigns" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "read_marks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "read_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"label" text,
	"amount_paise" bigint,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "notifications_user_id_created_at_id_pk" PRIMARY KEY("user_id","created_at","id")
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "push_registrations" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_registrations_by_session" UNIQUE("session_id")
);
--> statement-breakpoint
ALTER TABLE "push_registrations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "dispatches" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"carrier" text NOT NULL,
	"tracking_no" text NOT NULL,
	"dispatched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "dispatches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_history" (
	"order_id" uuid NOT NULL,
	"status" "order_status" NOT NULL,
	"by_user" uuid NOT NULL,
	"by_role" "user_role" NOT NULL,
	"total_paise" bigint NOT NULL,
	"reason" text,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "order_history_pkey" PRIMARY KEY("order_id","status")
);
--> statement-breakpoint
ALTER TABLE "order_history" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"ordered_qty" integer NOT NULL,
	"unit_price_paise" bigint NOT NULL,
	CONSTRAINT "order_lines_pkey" PRIMARY KEY("order_id","position"),
	CONSTRAINT "qty_within_ordered" CHECK ("order_lines"."qty" between 0 and "order_lines"."ordered_qty")
);
--> statement-breakpoint
ALTER TABLE "order_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"retailer_id" uuid NOT NULL,
	"salesman_id" uuid NOT NULL,
	"booked_by" uuid NOT NULL,
	"region_id" uuid NOT NULL,
	"status" "order_status" DEFAULT 'placed' NOT NULL,
	"total_paise" bigint NOT NULL,
	"placed_on" date NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" bigint NOT NULL,
	"reason" "points_reason" NOT NULL,
	"for_return" boolean DEFAULT false NOT NULL,
	"ref_id" uuid NOT NULL,
	"status" "points_status" NOT NULL,
	"note" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "points_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reward_rules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"role" "user_role" NOT NULL,
	"product_id" uuid,
	"points_per_scan" integer NOT NULL,
	"points_per_order_value" integer,
	"valid_from" date NOT NULL,
	"valid_to" date,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "rule_days_in_order" CHECK ("reward_rules"."valid_from" <= "reward_rules"."valid_to")
);
--> statement-breakpoint
ALTER TABLE "reward_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "regions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"catalogue_version" integer DEFAULT 0 NOT NULL,
	"search_key" text GENERATED ALWAYS AS (lower(regexp_replace(coalesce(name, ''), '[[:space:]-]', '', 'g'))) STORED NOT NULL
);
--> statement-breakpoint
ALTER TABLE "regions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qr_batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "qr_batches_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"product_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"generated" integer DEFAULT 0 NOT NULL,
	"status" "batch_status" DEFAULT 'active' NOT NULL,
	"status_reason" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "qr_batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "qr_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"batch_id" uuid NOT NULL,
	"serial" integer NOT NULL,
	"scanned_by" uuid,
	"scanned_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "qr_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"client_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"region_id" uuid NOT NULL,
	"code" text NOT NULL,
	"result" "scan_result" NOT NULL,
	"recalled" boolean DEFAULT false NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"product_id" uuid,
	"batch_id" uuid,
	"first_scanned_at" timestamp with time zone,
	"first_scanned_by_you" boolean,
	"received_on" date NOT NULL,
	"number_in_day" integer NOT NULL,
	"scanned_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "scans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "daily_totals" (
	"kind" text NOT NULL,
	"day" date NOT NULL,
	"region_id" uuid NOT NULL,
	"status" text NOT NULL,
	"count" integer NOT NULL,
	"amount_paise" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "daily_totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ranking_blocks" (
	"kind" text NOT NULL,
	"days" integer NOT NULL,
	"first_day" date NOT NULL,
	"region_id" uuid,
	"ids" uuid[] NOT NULL,
	"counts" bigint[] NOT NULL,
	"amounts_paise" bigint[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ranking_blocks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "summary_progress" (
	"through" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "summary_progress" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" "deletion_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"role" "user_role" NOT NULL,
	"status" "user_status" NOT NULL,
	"status_reason" text,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"photo_url" text,
	"region_id" uuid,
	"assigned_salesman_id" uuid,
	"shop_name" text,
	"address" text,
	"tax_id" text,
	"language" text DEFAULT 'en' NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"approved_at" timestamp with time zone,
	"erased_at" timestamp with time zone,
	"created_by" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"display_name" text GENERATED ALWAYS AS (coalesce(shop_name, name)) STORED NOT NULL,
	"search_key" text GENERATED ALWAYS AS (lower(regexp_replace(coalesce(shop_name, ''), '[[:space:]-]', '', 'g')) || ' ' || lower(regexp_replace(coalesce(name, ''), '[[:space:]-]', '', 'g')) || ' ' || lower(regexp_replace(coalesce(phone, ''), '[[:space:]-]', '', 'g')) || ' ' || lower(regexp_replace(coalesce(email, ''), '[[:space:]-]', '', 'g')) || ' ' || lower(regexp_replace(coalesce(tax_id, ''), '[[:space:]-]', '', 'g'))) STORED NOT NULL,
	CONSTRAINT "region_required" CHECK ("users"."role" = 'admin' or "users"."region_id" is not null),
	CONSTRAINT "salesman_invalid" CHECK ("users"."role" = 'retailer' or "users"."assigned_salesman_id" is null)
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prices" ADD CONSTRAINT "prices_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prices" ADD CONSTRAINT "prices_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_image_url_media_url_fk" FOREIGN KEY ("image_url") REFERENCES "public"."media"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_photos" ADD CONSTRAINT "claim_photos_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claim_photos" ADD CONSTRAINT "claim_photos_photo_url_media_url_fk" FOREIGN KEY ("photo_url") REFERENCES "public"."media"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_incentive_id_incentives_id_fk" FOREIGN KEY ("incentive_id") REFERENCES "public"."incentives"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_scan_id_scans_id_fk" FOREIGN KEY ("scan_id") REFERENCES "public"."scans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incentives" ADD CONSTRAINT "incentives_image_url_media_url_fk" FOREIGN KEY ("image_url") REFERENCES "public"."media"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commission_rates" ADD CONSTRAINT "commission_rates_salesman_id_users_id_fk" FOREIGN KEY ("salesman_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commissions" ADD CONSTRAINT "commissions_salesman_id_users_id_fk" FOREIGN KEY ("salesman_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commissions" ADD CONSTRAINT "commissions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "commissions" ADD CONSTRAINT "commissions_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "targets" ADD CONSTRAINT "targets_salesman_id_users_id_fk" FOREIGN KEY ("salesman_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_salesman_id_users_id_fk" FOREIGN KEY ("salesman_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_retailer_id_users_id_fk" FOREIGN KEY ("retailer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_retailer_id_users_id_fk" FOREIGN KEY ("retailer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_file_url_media_url_fk" FOREIGN KEY ("file_url") REFERENCES "public"."media"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_retailer_id_users_id_fk" FOREIGN KEY ("retailer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_reverses_id_ledger_entries_id_fk" FOREIGN KEY ("reverses_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_items" ADD CONSTRAINT "open_items_entry_id_ledger_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."ledger_entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_retailer_id_users_id_fk" FOREIGN KEY ("retailer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_receipt_url_media_url_fk" FOREIGN KEY ("receipt_url") REFERENCES "public"."media"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_image_url_media_url_fk" FOREIGN KEY ("image_url") REFERENCES "public"."media"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_marks" ADD CONSTRAINT "read_marks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatches" ADD CONSTRAINT "dispatches_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_history" ADD CONSTRAINT "order_history_by_user_users_id_fk" FOREIGN KEY ("by_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_retailer_id_users_id_fk" FOREIGN KEY ("retailer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_salesman_id_users_id_fk" FOREIGN KEY ("salesman_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_booked_by_users_id_fk" FOREIGN KEY ("booked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_rules" ADD CONSTRAINT "reward_rules_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_batches" ADD CONSTRAINT "qr_batches_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD CONSTRAINT "qr_codes_batch_id_qr_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."qr_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD CONSTRAINT "qr_codes_scanned_by_users_id_fk" FOREIGN KEY ("scanned_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_batch_id_qr_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."qr_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_photo_url_media_url_fk" FOREIGN KEY ("photo_url") REFERENCES "public"."media"("url") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_assigned_salesman_id_users_id_fk" FOREIGN KEY ("assigned_salesman_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_by_time" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_by_actor" ON "audit_entries" USING btree ("actor_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_by_type" ON "audit_entries" USING btree ("record_type","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_by_record" ON "audit_entries" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "audit_by_owner" ON "audit_entries" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_user" ON "sign_in_codes" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "part_number_in_use" ON "products" USING btree (lower("part_number"));--> statement-breakpoint
CREATE INDEX "products_by_part_number" ON "products" USING btree ("part_number");--> statement-breakpoint
CREATE INDEX "products_by_image" ON "products" USING btree ("image_url") WHERE "products"."image_url" is not null;--> statement-breakpoint
CREATE INDEX "claim_photos_by_photo" ON "claim_photos" USING btree ("photo_url") WHERE "claim_photos"."photo_url" is not null;--> statement-breakpoint
CREATE INDEX "claims_by_time" ON "claims" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "claims_by_scan" ON "claims" USING btree ("scan_id") WHERE "claims"."scan_id" is not null;--> statement-breakpoint
CREATE INDEX "claims_by_user" ON "claims" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_by_status" ON "claims" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "incentives_by_cost" ON "incentives" USING btree ("points_cost","id");--> statement-breakpoint
CREATE INDEX "incentives_by_image" ON "incentives" USING btree ("image_url") WHERE "incentives"."image_url" is not null;--> statement-breakpoint
CREATE INDEX "commissions_by_day" ON "commissions" USING btree ("date","id");--> statement-breakpoint
CREATE INDEX "commissions_by_salesman" ON "commissions" USING btree ("salesman_id","date","id");--> statement-breakpoint
CREATE INDEX "commissions_by_region" ON "commissions" USING btree ("region_id","date","id");--> statement-breakpoint
CREATE INDEX "commissions_by_status" ON "commissions" USING btree ("status","date","id");--> statement-breakpoint
CREATE INDEX "commissions_unpaid" ON "commissions" USING btree ("salesman_id","date","id") WHERE "commissions"."status" = 'accrued';--> statement-breakpoint
CREATE INDEX "commissions_by_order" ON "commissions" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "commission_once_per_delivery" ON "commissions" USING btree ("order_id") WHERE "commissions"."returned_paise" is null;--> statement-breakpoint
CREATE INDEX "follow_ups_by_retailer" ON "follow_ups" USING btree ("retailer_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "bill_number_in_use" ON "bills" USING btree (lower("bill_no"),"financial_year") WHERE not "bills"."reversed";--> statement-breakpoint
CREATE INDEX "bills_by_order" ON "bills" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "bills_by_retailer" ON "bills" USING btree ("retailer_id");--> statement-breakpoint
CREATE INDEX "bills_by_file" ON "bills" USING btree ("file_url") WHERE "bills"."file_url" is not null;--> statement-breakpoint
CREATE INDEX "ledger_by_retailer" ON "ledger_entries" USING btree ("retailer_id","date","sequence","debit_paise","credit_paise");--> statement-breakpoint
CREATE INDEX "ledger_returns_by_order" ON "ledger_entries" USING btree ("order_id") WHERE "ledger_entries"."returned_value_paise" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_once_per_record" ON "ledger_entries" USING btree ("ref_id","type");--> statement-breakpoint
CREATE INDEX "open_items_by_retailer" ON "open_items" USING btree ("retailer_id","due_date","open_paise");--> statement-breakpoint
CREATE INDEX "payments_by_time" ON "payments" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_retailer" ON "payments" USING btree ("retailer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_status" ON "payments" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_by_day" ON "payments" USING btree ("paid_on");--> statement-breakpoint
CREATE INDEX "payments_by_amount" ON "payments" USING btree ("retailer_id","amount_paise");--> statement-breakpoint
CREATE INDEX "payments_by_receipt" ON "payments" USING btree ("receipt_url") WHERE "payments"."receipt_url" is not null;--> statement-breakpoint
CREATE INDEX "media_by_owner" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "announcements_by_time" ON "announcements" USING btree ("sent_at","id");--> statement-breakpoint
CREATE INDEX "campaigns_by_status" ON "campaigns" USING btree ("status","end_at");--> statement-breakpoint
CREATE INDEX "campaigns_by_image" ON "campaigns" USING btree ("image_url") WHERE "campaigns"."image_url" is not null;--> statement-breakpoint
CREATE INDEX "push_registrations_by_user" ON "push_registrations" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_by_number" ON "orders" USING btree ("number");--> statement-breakpoint
CREATE INDEX "orders_by_retailer" ON "orders" USING btree ("retailer_id","number");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "orders_by_day" ON "orders" USING btree ("placed_on");--> statement-breakpoint
CREATE INDEX "points_by_user" ON "points_entries" USING btree ("user_id","created_at","id","status","delta");--> statement-breakpoint
CREATE INDEX "reward_rules_by_product" ON "reward_rules" USING btree ("product_id","role");--> statement-breakpoint
CREATE INDEX "reward_rules_by_start" ON "reward_rules" USING btree ("valid_from","id");--> statement-breakpoint
CREATE UNIQUE INDEX "region_name_in_use" ON "regions" USING btree (lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "qr_batches_by_number" ON "qr_batches" USING btree ("number");--> statement-breakpoint
CREATE UNIQUE INDEX "qr_codes_by_batch" ON "qr_codes" USING btree ("batch_id","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "scans_by_mechanic_day" ON "scans" USING btree ("mechanic_id","received_on","number_in_day");--> statement-breakpoint
CREATE UNIQUE INDEX "scans_by_code" ON "scans" USING btree ("code",nullif("result" = 'genuine', false));--> statement-breakpoint
CREATE INDEX "scans_by_day" ON "scans" USING btree ("received_on","id");--> statement-breakpoint
CREATE INDEX "scans_by_region" ON "scans" USING btree ("region_id","received_on","id");--> statement-breakpoint
CREATE INDEX "scans_by_result" ON "scans" USING btree ("result","received_on","id","recalled");--> statement-breakpoint
CREATE INDEX "scans_by_batch" ON "scans" USING btree ("batch_id","received_on","id","result");--> statement-breakpoint
CREATE INDEX "scans_of_copies" ON "scans" USING btree ("code","mechanic_id","received_on","region_id") WHERE not "scans"."first_scanned_by_you";--> statement-breakpoint
CREATE INDEX "scans_unrecognised" ON "scans" USING btree ("region_id","mechanic_id","received_on") WHERE "scans"."result" = 'invalid' and not "scans"."recalled";--> statement-breakpoint
CREATE INDEX "daily_totals_by_day" ON "daily_totals" USING btree ("day");--> statement-breakpoint
CREATE INDEX "ranking_blocks_by_day" ON "ranking_blocks" USING btree ("kind","days","first_day","region_id");--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_by_user" ON "deletion_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_by_status" ON "deletion_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "phone_in_use" ON "users" USING btree ("phone");--> statement-breakpoint
CREATE UNIQUE INDEX "email_in_use" ON "users" USING btree ("email");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ("display_name","id");--> statement-breakpoint
CREATE INDEX "users_by_role" ON "users" USING btree ("role","display_name","id");--> statement-breakpoint
CREATE INDEX "users_by_salesman" ON "users" USING btree ("assigned_salesman_id","display_name","id");--> statement-breakpoint
CREATE INDEX "users_by_status" ON "users" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "users_by_tax_id" ON "users" USING btree ("tax_id");--> statement-breakpoint
CREATE INDEX "users_by_photo" ON "users" USING btree ("photo_url") WHERE "users"."photo_url" is not null;--> statement-breakpoint
CREATE POLICY "admin_select" ON "audit_entries" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "audit_entries" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK ("audit_entries"."actor_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_select" ON "sessions" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_insert" ON "sessions" AS PERMISSIVE FOR INSERT TO "brakeline_system" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_update" ON "sessions" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_delete" ON "sessions" AS PERMISSIVE FOR DELETE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_select" ON "sign_in_codes" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_insert" ON "sign_in_codes" AS PERMISSIVE FOR INSERT TO "brakeline_system" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_delete" ON "sign_in_codes" AS PERMISSIVE FOR DELETE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "prices" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "prices" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("prices"."region_id" = any(array(select distinct region_id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "prices" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("prices"."region_id" = (select region_id from users where id = (select current_setting('brakeline.user_id')::uuid)));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "prices" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "prices" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "prices" AS PERMISSIVE FOR DELETE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "products" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "products" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING (true);--> statement-breakpoint
CREATE POLICY "retailer_select" ON "products" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING (true);--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "products" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING (true);--> statement-breakpoint
CREATE POLICY "system_select" ON "products" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "products" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "products" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "claim_photos" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "retailer_select" ON "claim_photos" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ((select true from claims parent where parent.id = "claim_photos"."claim_id"));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "claim_photos" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ((select true from claims parent where parent.id = "claim_photos"."claim_id"));--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "claim_photos" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ((select true from claims parent where parent.id = "claim_photos"."claim_id"));--> statement-breakpoint
CREATE POLICY "mechanic_insert" ON "claim_photos" AS PERMISSIVE FOR INSERT TO "brakeline_mechanic" WITH CHECK ((select true from claims parent where parent.id = "claim_photos"."claim_id"));--> statement-breakpoint
CREATE POLICY "admin_delete" ON "claim_photos" AS PERMISSIVE FOR DELETE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "claims" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "retailer_select" ON "claims" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("claims"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "claims" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("claims"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "claims" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ("claims"."user_id" = (select current_setting('brakeline.user_id')::uuid) and "claims"."status" = 'submitted');--> statement-breakpoint
CREATE POLICY "mechanic_insert" ON "claims" AS PERMISSIVE FOR INSERT TO "brakeline_mechanic" WITH CHECK ("claims"."user_id" = (select current_setting('brakeline.user_id')::uuid) and "claims"."status" = 'submitted');--> statement-breakpoint
CREATE POLICY "admin_update" ON "claims" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "incentives" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "retailer_select" ON "incentives" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING (true);--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "incentives" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING (true);--> statement-breakpoint
CREATE POLICY "system_select" ON "incentives" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "incentives" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "incentives" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "system_update" ON "incentives" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "client_writes" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING ("client_writes"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "salesman_select" ON "client_writes" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("client_writes"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "client_writes" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("client_writes"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "client_writes" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("client_writes"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "client_writes" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK ("client_writes"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "client_writes" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ("client_writes"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "client_writes" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ("client_writes"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_insert" ON "client_writes" AS PERMISSIVE FOR INSERT TO "brakeline_mechanic" WITH CHECK ("client_writes"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_select" ON "commission_rates" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "commission_rates" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "commission_rates" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "commission_rates" AS PERMISSIVE FOR DELETE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "commissions" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "commissions" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("commissions"."salesman_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "commissions" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "commissions" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "targets" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "targets" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("targets"."salesman_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "targets" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "targets" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "targets" AS PERMISSIVE FOR DELETE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "follow_ups" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "follow_ups" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("follow_ups"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "system_select" ON "follow_ups" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "follow_ups" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ("follow_ups"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))) and "follow_ups"."salesman_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_update" ON "follow_ups" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "bills" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "bills" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("bills"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "bills" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("bills"."retailer_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "bills" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "bills" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "ledger_entries" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "ledger_entries" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("ledger_entries"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "ledger_entries" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("ledger_entries"."retailer_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "ledger_entries" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "open_items" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "open_items" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("open_items"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "open_items" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("open_items"."retailer_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "open_items" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "open_items" AS PERMISSIVE FOR DELETE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "payments" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "payments" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("payments"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "payments" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("payments"."retailer_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "payments" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "payments" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ("payments"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))) and "payments"."recorded_by" = (select current_setting('brakeline.user_id')::uuid) and "payments"."status" = 'pending_verification');--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "payments" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ("payments"."retailer_id" = (select current_setting('brakeline.user_id')::uuid) and "payments"."recorded_by" = (select current_setting('brakeline.user_id')::uuid) and "payments"."status" = 'pending_verification');--> statement-breakpoint
CREATE POLICY "admin_update" ON "payments" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "media" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "media" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING (("media"."owner_id" = (select current_setting('brakeline.user_id')::uuid) and "media"."attached_at" is null) or coalesce((select true from products where image_url = media.url limit 1), (select true from users where photo_url = media.url limit 1), (select true from campaigns where image_url = media.url limit 1), (select true from payments where receipt_url = media.url limit 1), (select true from bills where file_url = media.url limit 1), false));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "media" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING (("media"."owner_id" = (select current_setting('brakeline.user_id')::uuid) and "media"."attached_at" is null) or coalesce((select true from products where image_url = media.url limit 1), (select true from users where photo_url = media.url limit 1), (select true from campaigns where image_url = media.url limit 1), (select true from incentives where image_url = media.url limit 1), (select true from payments where receipt_url = media.url limit 1), (select true from bills where file_url = media.url limit 1), (select true from claim_photos where photo_url = media.url limit 1), false));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "media" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING (("media"."owner_id" = (select current_setting('brakeline.user_id')::uuid) and "media"."attached_at" is null) or coalesce((select true from products where image_url = media.url limit 1), (select true from users where photo_url = media.url limit 1), (select true from campaigns where image_url = media.url limit 1), (select true from incentives where image_url = media.url limit 1), (select true from claim_photos where photo_url = media.url limit 1), false));--> statement-breakpoint
CREATE POLICY "system_select" ON "media" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "media" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK ("media"."owner_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "media" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ("media"."owner_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "media" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ("media"."owner_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_insert" ON "media" AS PERMISSIVE FOR INSERT TO "brakeline_mechanic" WITH CHECK ("media"."owner_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_update" ON "media" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_delete" ON "media" AS PERMISSIVE FOR DELETE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "announcements" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "announcements" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING (("announcements"."roles" = '{}' or (select role::text from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("announcements"."roles")) and ("announcements"."region_ids" = '{}' or coalesce((select region_id from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("announcements"."region_ids"), true)));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "announcements" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING (("announcements"."roles" = '{}' or (select role::text from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("announcements"."roles")) and ("announcements"."region_ids" = '{}' or coalesce((select region_id from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("announcements"."region_ids"), true)));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "announcements" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING (("announcements"."roles" = '{}' or (select role::text from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("announcements"."roles")) and ("announcements"."region_ids" = '{}' or coalesce((select region_id from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("announcements"."region_ids"), true)));--> statement-breakpoint
CREATE POLICY "system_select" ON "announcements" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "announcements" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "campaigns" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "campaigns" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("campaigns"."status" = 'approved' and ("campaigns"."region_ids" = '{}' or coalesce((select region_id from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("campaigns"."region_ids"), true)));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "campaigns" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("campaigns"."status" = 'approved' and ("campaigns"."region_ids" = '{}' or coalesce((select region_id from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("campaigns"."region_ids"), true)));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "campaigns" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("campaigns"."status" = 'approved' and ("campaigns"."region_ids" = '{}' or coalesce((select region_id from users where id = (select current_setting('brakeline.user_id')::uuid)) = any("campaigns"."region_ids"), true)));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "campaigns" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "campaigns" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "read_marks" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "salesman_select" ON "read_marks" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "read_marks" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "read_marks" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "read_marks" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "read_marks" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "read_marks" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_insert" ON "read_marks" AS PERMISSIVE FOR INSERT TO "brakeline_mechanic" WITH CHECK ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_update" ON "read_marks" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "salesman_update" ON "read_marks" AS PERMISSIVE FOR UPDATE TO "brakeline_salesman" USING ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_update" ON "read_marks" AS PERMISSIVE FOR UPDATE TO "brakeline_retailer" USING ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_update" ON "read_marks" AS PERMISSIVE FOR UPDATE TO "brakeline_mechanic" USING ("read_marks"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_select" ON "notifications" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING ("notifications"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "salesman_select" ON "notifications" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("notifications"."user_id" = (select current_setting('brakeline.user_id')::uuid) and "notifications"."subject_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "notifications" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("notifications"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "notifications" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("notifications"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_insert" ON "notifications" AS PERMISSIVE FOR INSERT TO "brakeline_system" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_select" ON "push_registrations" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_insert" ON "push_registrations" AS PERMISSIVE FOR INSERT TO "brakeline_system" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_update" ON "push_registrations" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_delete" ON "push_registrations" AS PERMISSIVE FOR DELETE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "dispatches" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "dispatches" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ((select true from orders parent where parent.id = "dispatches"."order_id"));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "dispatches" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ((select true from orders parent where parent.id = "dispatches"."order_id"));--> statement-breakpoint
CREATE POLICY "system_select" ON "dispatches" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "dispatches" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_update" ON "dispatches" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "order_history" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "order_history" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ((select true from orders parent where parent.id = "order_history"."order_id"));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "order_history" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ((select true from orders parent where parent.id = "order_history"."order_id"));--> statement-breakpoint
CREATE POLICY "system_select" ON "order_history" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "order_history" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "order_history" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ((select true from orders parent where parent.id = "order_history"."order_id") and "order_history"."by_user" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "order_history" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ((select true from orders parent where parent.id = "order_history"."order_id") and "order_history"."by_user" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_update" ON "order_history" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "order_lines" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "order_lines" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ((select true from orders parent where parent.id = "order_lines"."order_id"));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "order_lines" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ((select true from orders parent where parent.id = "order_lines"."order_id"));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "order_lines" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "order_lines" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ((select true from orders parent where parent.id = "order_lines"."order_id"));--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "order_lines" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ((select true from orders parent where parent.id = "order_lines"."order_id"));--> statement-breakpoint
CREATE POLICY "admin_update" ON "order_lines" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "orders" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "orders" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("orders"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "orders" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("orders"."retailer_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "admin_insert" ON "orders" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "orders" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ("orders"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))) and "orders"."booked_by" = (select current_setting('brakeline.user_id')::uuid) and "orders"."status" = 'placed');--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "orders" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ("orders"."retailer_id" = (select current_setting('brakeline.user_id')::uuid) and "orders"."booked_by" = (select current_setting('brakeline.user_id')::uuid) and "orders"."status" = 'placed');--> statement-breakpoint
CREATE POLICY "admin_update" ON "orders" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_update" ON "orders" AS PERMISSIVE FOR UPDATE TO "brakeline_salesman" USING ("orders"."retailer_id" = any(array(select id from users where assigned_salesman_id = (select current_setting('brakeline.user_id')::uuid))) and "orders"."status" = 'placed') WITH CHECK ("orders"."status" = 'cancelled');--> statement-breakpoint
CREATE POLICY "retailer_update" ON "orders" AS PERMISSIVE FOR UPDATE TO "brakeline_retailer" USING ("orders"."retailer_id" = (select current_setting('brakeline.user_id')::uuid) and "orders"."status" = 'placed') WITH CHECK ("orders"."status" = 'cancelled');--> statement-breakpoint
CREATE POLICY "admin_select" ON "points_entries" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "retailer_select" ON "points_entries" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("points_entries"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "points_entries" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("points_entries"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_select" ON "points_entries" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "points_entries" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_insert" ON "points_entries" AS PERMISSIVE FOR INSERT TO "brakeline_system" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "points_entries" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING ("points_entries"."status" = 'pending') WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_update" ON "points_entries" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "reward_rules" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "system_select" ON "reward_rules" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "reward_rules" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "reward_rules" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "regions" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "regions" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING (true);--> statement-breakpoint
CREATE POLICY "retailer_select" ON "regions" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING (true);--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "regions" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING (true);--> statement-breakpoint
CREATE POLICY "system_select" ON "regions" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "regions" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "regions" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "qr_batches" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "qr_batches" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("qr_batches"."status" = 'recalled' and (select true from scans where batch_id = "qr_batches"."id" limit 1));--> statement-breakpoint
CREATE POLICY "system_select" ON "qr_batches" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "qr_batches" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_update" ON "qr_batches" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "system_update" ON "qr_batches" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "qr_codes" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "system_select" ON "qr_codes" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_insert" ON "qr_codes" AS PERMISSIVE FOR INSERT TO "brakeline_system" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_update" ON "qr_codes" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING ("qr_codes"."scanned_by" is null) WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "scans" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "scans" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("scans"."mechanic_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_select" ON "scans" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "system_insert" ON "scans" AS PERMISSIVE FOR INSERT TO "brakeline_system" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "system_update" ON "scans" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING ("scans"."batch_id" is null);--> statement-breakpoint
CREATE POLICY "admin_select" ON "daily_totals" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "ranking_blocks" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "summary_progress" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("deletion_requests"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("deletion_requests"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("deletion_requests"."user_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "deletion_requests" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK ("deletion_requests"."user_id" = (select current_setting('brakeline.user_id')::uuid) and "deletion_requests"."status" = 'open');--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "deletion_requests" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ("deletion_requests"."user_id" = (select current_setting('brakeline.user_id')::uuid) and "deletion_requests"."status" = 'open');--> statement-breakpoint
CREATE POLICY "retailer_insert" ON "deletion_requests" AS PERMISSIVE FOR INSERT TO "brakeline_retailer" WITH CHECK ("deletion_requests"."user_id" = (select current_setting('brakeline.user_id')::uuid) and "deletion_requests"."status" = 'open');--> statement-breakpoint
CREATE POLICY "mechanic_insert" ON "deletion_requests" AS PERMISSIVE FOR INSERT TO "brakeline_mechanic" WITH CHECK ("deletion_requests"."user_id" = (select current_setting('brakeline.user_id')::uuid) and "deletion_requests"."status" = 'open');--> statement-breakpoint
CREATE POLICY "admin_update" ON "deletion_requests" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "admin_select" ON "users" AS PERMISSIVE FOR SELECT TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_select" ON "users" AS PERMISSIVE FOR SELECT TO "brakeline_salesman" USING ("users"."id" = (select current_setting('brakeline.user_id')::uuid) or "users"."assigned_salesman_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_select" ON "users" AS PERMISSIVE FOR SELECT TO "brakeline_retailer" USING ("users"."id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_select" ON "users" AS PERMISSIVE FOR SELECT TO "brakeline_mechanic" USING ("users"."id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_select" ON "users" AS PERMISSIVE FOR SELECT TO "brakeline_system" USING (true);--> statement-breakpoint
CREATE POLICY "admin_insert" ON "users" AS PERMISSIVE FOR INSERT TO "brakeline_admin" WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "salesman_insert" ON "users" AS PERMISSIVE FOR INSERT TO "brakeline_salesman" WITH CHECK ("users"."role" = 'retailer' and "users"."approved_at" is null and "users"."status" = 'pending' and "users"."assigned_salesman_id" = (select current_setting('brakeline.user_id')::uuid) and "users"."email" is null);--> statement-breakpoint
CREATE POLICY "admin_update" ON "users" AS PERMISSIVE FOR UPDATE TO "brakeline_admin" USING (true);--> statement-breakpoint
CREATE POLICY "salesman_update" ON "users" AS PERMISSIVE FOR UPDATE TO "brakeline_salesman" USING ("users"."id" = (select current_setting('brakeline.user_id')::uuid) or "users"."assigned_salesman_id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "retailer_update" ON "users" AS PERMISSIVE FOR UPDATE TO "brakeline_retailer" USING ("users"."id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "mechanic_update" ON "users" AS PERMISSIVE FOR UPDATE TO "brakeline_mechanic" USING ("users"."id" = (select current_setting('brakeline.user_id')::uuid));--> statement-breakpoint
CREATE POLICY "system_update" ON "users" AS PERMISSIVE FOR UPDATE TO "brakeline_system" USING ("users"."role" = 'retailer' and "users"."approved_at" is null) WITH CHECK ("users"."role" = 'retailer' and "users"."approved_at" is null and "users"."status" = 'pending');