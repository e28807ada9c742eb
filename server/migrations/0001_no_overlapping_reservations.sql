-- GiST cannot compare UUIDs, but it can compare ranges of them. Unlike the btree_gist extension,
-- a range type needs neither a superuser nor PostgreSQL's contrib package.
CREATE TYPE "uuid_range" AS RANGE (subtype = uuid);
--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_never_overlap" EXCLUDE USING gist (
	uuid_range("equipment_id", "equipment_id", '[]') WITH &&,
	tstzrange("from", "to") WITH &&
);
