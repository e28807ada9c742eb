ALTER TABLE "tracks" ADD COLUMN "heard_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "track_chunks" DROP COLUMN "first_at";