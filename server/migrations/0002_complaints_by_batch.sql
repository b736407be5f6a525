ALTER TABLE "claims" ADD COLUMN "scan_batch_id" uuid;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "scan_region_id" uuid;--> statement-breakpoint
ALTER TABLE "claims" ADD COLUMN "scan_received_on" date;--> statement-breakpoint
UPDATE "claims" SET "scan_batch_id" = "batch_id", "scan_region_id" = "region_id", "scan_received_on" = "received_on"
FROM "scans" WHERE "scans"."id" = "claims"."scan_id";
