CREATE TABLE "accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"email_confirmed" boolean NOT NULL,
	"displaced" boolean DEFAULT false NOT NULL,
	"password_hash" text
);
--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tokens_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "alert_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"via" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_responses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"answer" text NOT NULL,
	"eta_min" integer,
	"answered_at" timestamp with time zone NOT NULL,
	"dog_id" uuid,
	"dog_name" text NOT NULL,
	"entered_by_id" uuid
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"raised_by_id" uuid,
	"title" text NOT NULL,
	"search_type" text NOT NULL,
	"briefing" text NOT NULL,
	"meeting_point" jsonb,
	"exercise" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"stood_down_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "answer_links" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pagers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"address" text NOT NULL,
	CONSTRAINT "pagers_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"source" text NOT NULL,
	"reference" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text,
	"expires_at" timestamp with time zone,
	"renewal" text NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	CONSTRAINT "subscriptions_source_reference_pk" PRIMARY KEY("source","reference")
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"dog_id" uuid NOT NULL,
	"text" text NOT NULL,
	"target_date" date,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "qualifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"dog_id" uuid,
	"type" text NOT NULL,
	"search_type" text,
	"issued_on" date NOT NULL,
	"expires_on" date,
	CONSTRAINT "expires_after_issue" CHECK (expires_on >= issued_on)
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"due_on" date NOT NULL,
	"text" text NOT NULL,
	"source_id" uuid,
	"done" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vaccinations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"dog_id" uuid NOT NULL,
	"vaccine" text NOT NULL,
	"given_on" date NOT NULL,
	"due_on" date NOT NULL,
	CONSTRAINT "due_after_given" CHECK (due_on >= given_on)
);
--> statement-breakpoint
CREATE TABLE "offline_areas" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"source_id" text NOT NULL,
	"bbox" jsonb NOT NULL,
	"min_zoom" integer NOT NULL,
	"max_zoom" integer NOT NULL,
	"size_bytes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"stored" boolean NOT NULL,
	"record_type" text,
	"record_id" uuid,
	"unused_since" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "assignment_statuses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"mission_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "assignment_statuses_assignmentId_unique" UNIQUE("assignment_id")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"mission_id" uuid NOT NULL,
	"name" text NOT NULL,
	"search_type" text NOT NULL,
	"area_polygon" jsonb,
	"pattern" jsonb,
	"member_ids" uuid[] NOT NULL,
	"helper_names" text[] NOT NULL,
	"dog_id" uuid,
	"call_sign" text NOT NULL,
	"notes" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"mission_id" uuid NOT NULL,
	"user_id" uuid,
	"helper_name" text,
	"shift" integer NOT NULL,
	"in_at" timestamp with time zone NOT NULL,
	"out_at" timestamp with time zone,
	"late" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kept_track_parts" (
	"mission_track_id" uuid PRIMARY KEY NOT NULL,
	"points" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mission_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"mission_id" uuid NOT NULL,
	"author_id" uuid,
	"t" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"change" text,
	"text" text NOT NULL,
	"subject_id" uuid,
	"subject_name" text,
	"assignment_id" uuid,
	"lat" double precision,
	"lon" double precision,
	"wind_from_deg" integer,
	"photo_url" text,
	"corrects_id" uuid,
	"late" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mission_sweeps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"mission_id" uuid NOT NULL,
	"sweep_width_m" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "missions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"alert_id" uuid,
	"title" text NOT NULL,
	"search_type" text NOT NULL,
	"exercise" boolean NOT NULL,
	"status" text NOT NULL,
	"commander_id" uuid,
	"briefing" text NOT NULL,
	"missing_person" text NOT NULL,
	"photo_url" text,
	"last_known_point" jsonb,
	"meeting_point" jsonb,
	"hazards" jsonb NOT NULL,
	"silence_min" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"started_at" timestamp with time zone,
	"closed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "mission_tracks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"mission_id" uuid NOT NULL,
	"assignment_id" uuid,
	"track_id" uuid,
	"owner_id" uuid,
	"dog_id" uuid,
	"role" text NOT NULL,
	"origin" text NOT NULL,
	"from" timestamp with time zone,
	"until" timestamp with time zone,
	"late" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "position_sharings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"mission_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"since" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "review_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"mission_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trail_pages" (
	"mission_id" uuid NOT NULL,
	"carrier" text NOT NULL,
	"page" integer NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"dog_id" uuid,
	"fixes" "bytea" NOT NULL,
	"written_by" bigint NOT NULL,
	CONSTRAINT "trail_pages_mission_id_carrier_page_pk" PRIMARY KEY("mission_id","carrier","page")
);
--> statement-breakpoint
CREATE TABLE "invitation_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"invitation_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"roles" text[] NOT NULL,
	"invited_by_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"roles" text[] NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"modules" text[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dogs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"org_id" uuid,
	"name" text NOT NULL,
	"breed" text NOT NULL,
	"birth_date" date,
	"photo_url" text,
	"notes" text NOT NULL,
	"retired" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "training_records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"dog_id" uuid NOT NULL,
	"handler_id" uuid NOT NULL,
	"session_id" uuid,
	"date" timestamp with time zone NOT NULL,
	"type" text NOT NULL,
	"difficulty" integer NOT NULL,
	"result" text NOT NULL,
	"score" integer,
	"assessor_id" uuid,
	"notes" text NOT NULL,
	"track_ids" uuid[] NOT NULL,
	"duration_min" integer,
	"trail_age_min" integer,
	"place" text NOT NULL,
	"terrain" text,
	"temperature_c" double precision,
	"wind" text,
	"precipitation" text,
	"blinding" text,
	"scent_article" text NOT NULL,
	"hides_placed" integer,
	"hides_found" integer,
	"false_alerts" integer,
	"next_focus" text NOT NULL,
	CONSTRAINT "training_difficulty_range" CHECK (difficulty between 1 and 5),
	CONSTRAINT "training_score_range" CHECK (score between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "map_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"org_id" uuid,
	"name" text NOT NULL,
	"search_type" text NOT NULL,
	"map_id" text NOT NULL,
	"view" jsonb,
	"areas" jsonb NOT NULL,
	"circles" jsonb NOT NULL,
	"points" jsonb NOT NULL,
	"lines" jsonb NOT NULL,
	"patterns" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "availabilities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"state" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "duty_signups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"slot_id" uuid NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "duty_slots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"title" text NOT NULL,
	"needed" integer NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	CONSTRAINT "duty_ends_after_start" CHECK ("end" > start)
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"notes" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"equipment_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"from" timestamp with time zone NOT NULL,
	"to" timestamp with time zone NOT NULL,
	"first_day" date,
	"last_day" date,
	"purpose" text NOT NULL,
	CONSTRAINT "reservation_ends_after_start" CHECK ("to" > "from")
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"hours" double precision NOT NULL,
	"category" text NOT NULL,
	"notes" text NOT NULL,
	"source_id" uuid,
	CONSTRAINT "hours_fit_a_day" CHECK (hours > 0 and hours <= 24)
);
--> statement-breakpoint
CREATE TABLE "sync_applied_changes" (
	"user_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	CONSTRAINT "sync_applied_changes_user_id_change_id_pk" PRIMARY KEY("user_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "sync_epochs" (
	"scope" uuid NOT NULL,
	"epoch" text NOT NULL,
	CONSTRAINT "sync_epochs_scope_epoch_pk" PRIMARY KEY("scope","epoch")
);
--> statement-breakpoint
CREATE TABLE "sync_feed" (
	"scope" uuid NOT NULL,
	"version" bigint NOT NULL,
	"type" text NOT NULL,
	"id" uuid NOT NULL,
	"keys" text[] NOT NULL,
	"past_keys" text[] NOT NULL,
	CONSTRAINT "sync_feed_id_type_scope_pk" PRIMARY KEY("id","type","scope")
);
--> statement-breakpoint
CREATE TABLE "sync_returned_versions" (
	"type" text NOT NULL,
	"deleted" boolean NOT NULL,
	"record" jsonb NOT NULL,
	"returned_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_scopes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"epoch" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_seal_key" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_tombstones" (
	"type" text NOT NULL,
	"id" uuid NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sync_tombstones_id_type_pk" PRIMARY KEY("id","type")
);
--> statement-breakpoint
CREATE TABLE "attendances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"present" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"program_id" uuid NOT NULL,
	"dog_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback_receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"feedback_id" uuid NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"training_record_id" uuid NOT NULL,
	"handler_id" uuid NOT NULL,
	"trainer_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_id" uuid,
	"org_id" uuid,
	"name" text NOT NULL,
	"notes" text NOT NULL,
	"milestones" jsonb NOT NULL,
	CONSTRAINT "program_has_one_holder" CHECK (num_nonnulls(owner_id, org_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "reached_milestones" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"milestone_id" uuid NOT NULL,
	"date" date NOT NULL,
	"trainer_id" uuid
);
--> statement-breakpoint
CREATE TABLE "session_answers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"attending" boolean NOT NULL,
	"dog_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"org_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"meeting_point" jsonb,
	"place" text NOT NULL,
	"participant_ids" uuid[] NOT NULL,
	"plan_id" uuid,
	"notes" text NOT NULL,
	"cancelled" boolean NOT NULL,
	CONSTRAINT "session_ends_after_start" CHECK ("end" > start)
);
--> statement-breakpoint
CREATE TABLE "deleted_tracks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "track_chunks" (
	"track_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"owner_id" uuid NOT NULL,
	"bytes" "bytea" NOT NULL,
	"points_so_far" integer NOT NULL,
	"first_at" timestamp with time zone,
	"last_at" timestamp with time zone,
	CONSTRAINT "track_chunks_track_id_seq_pk" PRIMARY KEY("track_id","seq")
);
--> statement-breakpoint
CREATE TABLE "tracks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"dog_id" uuid,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"source" text NOT NULL,
	"date" timestamp with time zone NOT NULL,
	"partner_track_id" uuid,
	"tracker_id" uuid,
	"tracker_windows" jsonb NOT NULL,
	"blind" text,
	"revealed_at" timestamp with time zone,
	"received_from" text,
	"status" text NOT NULL,
	"started_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	"start" jsonb,
	"distance_m" double precision NOT NULL,
	"duration_s" integer NOT NULL,
	"point_count" integer NOT NULL,
	"chunk_count" integer NOT NULL,
	"shape" text NOT NULL,
	"waypoints" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tracker_positions" (
	"tracker_id" uuid NOT NULL,
	"t" timestamp with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"ele" double precision,
	"acc" double precision,
	"speed" double precision,
	"battery" integer,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "tracker_positions_tracker_id_t_pk" PRIMARY KEY("tracker_id","t")
);
--> statement-breakpoint
CREATE TABLE "tracker_secrets" (
	"tracker_id" uuid PRIMARY KEY NOT NULL,
	"secret_hash" text NOT NULL,
	"forwarded_for_hash" text,
	CONSTRAINT "tracker_secrets_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "trackers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"dog_id" uuid,
	"device_id" text
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"display_name" text NOT NULL,
	"phone" text NOT NULL,
	"coord_format" text NOT NULL,
	"units" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_receipts" ADD CONSTRAINT "alert_receipts_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_receipts" ADD CONSTRAINT "alert_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_responses" ADD CONSTRAINT "alert_responses_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_responses" ADD CONSTRAINT "alert_responses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_responses" ADD CONSTRAINT "alert_responses_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_responses" ADD CONSTRAINT "alert_responses_entered_by_id_users_id_fk" FOREIGN KEY ("entered_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_raised_by_id_users_id_fk" FOREIGN KEY ("raised_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_links" ADD CONSTRAINT "answer_links_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_links" ADD CONSTRAINT "answer_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pagers" ADD CONSTRAINT "pagers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qualifications" ADD CONSTRAINT "qualifications_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vaccinations" ADD CONSTRAINT "vaccinations_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offline_areas" ADD CONSTRAINT "offline_areas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_statuses" ADD CONSTRAINT "assignment_statuses_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_statuses" ADD CONSTRAINT "assignment_statuses_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_track_parts" ADD CONSTRAINT "kept_track_parts_mission_track_id_mission_tracks_id_fk" FOREIGN KEY ("mission_track_id") REFERENCES "public"."mission_tracks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_events" ADD CONSTRAINT "mission_events_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_events" ADD CONSTRAINT "mission_events_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_events" ADD CONSTRAINT "mission_events_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_sweeps" ADD CONSTRAINT "mission_sweeps_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missions" ADD CONSTRAINT "missions_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missions" ADD CONSTRAINT "missions_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missions" ADD CONSTRAINT "missions_commander_id_users_id_fk" FOREIGN KEY ("commander_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_tracks" ADD CONSTRAINT "mission_tracks_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_tracks" ADD CONSTRAINT "mission_tracks_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_tracks" ADD CONSTRAINT "mission_tracks_track_id_tracks_id_fk" FOREIGN KEY ("track_id") REFERENCES "public"."tracks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_tracks" ADD CONSTRAINT "mission_tracks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mission_tracks" ADD CONSTRAINT "mission_tracks_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_sharings" ADD CONSTRAINT "position_sharings_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "position_sharings" ADD CONSTRAINT "position_sharings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_notes" ADD CONSTRAINT "review_notes_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_notes" ADD CONSTRAINT "review_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_pages" ADD CONSTRAINT "trail_pages_mission_id_missions_id_fk" FOREIGN KEY ("mission_id") REFERENCES "public"."missions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_pages" ADD CONSTRAINT "trail_pages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitation_codes" ADD CONSTRAINT "invitation_codes_invitation_id_invitations_id_fk" FOREIGN KEY ("invitation_id") REFERENCES "public"."invitations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_id_users_id_fk" FOREIGN KEY ("invited_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dogs" ADD CONSTRAINT "dogs_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dogs" ADD CONSTRAINT "dogs_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_records" ADD CONSTRAINT "training_records_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_records" ADD CONSTRAINT "training_records_handler_id_users_id_fk" FOREIGN KEY ("handler_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_records" ADD CONSTRAINT "training_records_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_records" ADD CONSTRAINT "training_records_assessor_id_users_id_fk" FOREIGN KEY ("assessor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "map_plans" ADD CONSTRAINT "map_plans_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "map_plans" ADD CONSTRAINT "map_plans_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duty_signups" ADD CONSTRAINT "duty_signups_slot_id_duty_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."duty_slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duty_signups" ADD CONSTRAINT "duty_signups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "duty_slots" ADD CONSTRAINT "duty_slots_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_equipment_id_equipment_id_fk" FOREIGN KEY ("equipment_id") REFERENCES "public"."equipment"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_applied_changes" ADD CONSTRAINT "sync_applied_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_epochs" ADD CONSTRAINT "sync_epochs_scope_sync_scopes_id_fk" FOREIGN KEY ("scope") REFERENCES "public"."sync_scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_feed" ADD CONSTRAINT "sync_feed_scope_sync_scopes_id_fk" FOREIGN KEY ("scope") REFERENCES "public"."sync_scopes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_receipts" ADD CONSTRAINT "feedback_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_training_record_id_training_records_id_fk" FOREIGN KEY ("training_record_id") REFERENCES "public"."training_records"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_handler_id_users_id_fk" FOREIGN KEY ("handler_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programs" ADD CONSTRAINT "programs_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reached_milestones" ADD CONSTRAINT "reached_milestones_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reached_milestones" ADD CONSTRAINT "reached_milestones_trainer_id_users_id_fk" FOREIGN KEY ("trainer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_answers" ADD CONSTRAINT "session_answers_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_answers" ADD CONSTRAINT "session_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_plan_id_map_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."map_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_tracks" ADD CONSTRAINT "deleted_tracks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_chunks" ADD CONSTRAINT "track_chunks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_partner_track_id_tracks_id_fk" FOREIGN KEY ("partner_track_id") REFERENCES "public"."tracks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracker_positions" ADD CONSTRAINT "tracker_positions_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracker_secrets" ADD CONSTRAINT "tracker_secrets_tracker_id_trackers_id_fk" FOREIGN KEY ("tracker_id") REFERENCES "public"."trackers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trackers" ADD CONSTRAINT "trackers_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_email_index" ON "accounts" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_one_holder_per_email" ON "accounts" USING btree ("email") WHERE not displaced;--> statement-breakpoint
CREATE INDEX "tokens_user_id_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alert_receipts_alert_id_user_id_via_index" ON "alert_receipts" USING btree ("alert_id","user_id","via");--> statement-breakpoint
CREATE INDEX "alert_receipts_user_id_index" ON "alert_receipts" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alert_responses_alert_id_user_id_index" ON "alert_responses" USING btree ("alert_id","user_id");--> statement-breakpoint
CREATE INDEX "alert_responses_user_id_index" ON "alert_responses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_responses_dog_id_index" ON "alert_responses" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "alerts_org_id_index" ON "alerts" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "alerts_raised_by_id_index" ON "alerts" USING btree ("raised_by_id");--> statement-breakpoint
CREATE INDEX "answer_links_alert_id_index" ON "answer_links" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "goals_dog_id_index" ON "goals" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "qualifications_owner_id_index" ON "qualifications" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "qualifications_dog_id_index" ON "qualifications" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "reminders_user_id_index" ON "reminders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "vaccinations_dog_id_index" ON "vaccinations" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "offline_areas_user_id_index" ON "offline_areas" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_uploader_id_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "assignment_statuses_mission_id_index" ON "assignment_statuses" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "assignments_mission_id_index" ON "assignments" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "assignments_dog_id_index" ON "assignments" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "assignments_member_ids_index" ON "assignments" USING gin ("member_ids");--> statement-breakpoint
CREATE INDEX "check_ins_mission_id_index" ON "check_ins" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "check_ins_user_id_index" ON "check_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "mission_events_mission_id_index" ON "mission_events" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "mission_events_author_id_index" ON "mission_events" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "mission_events_subject_id_index" ON "mission_events" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "mission_sweeps_mission_id_index" ON "mission_sweeps" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "missions_org_id_index" ON "missions" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "missions_alert_id_index" ON "missions" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "missions_commander_id_index" ON "missions" USING btree ("commander_id");--> statement-breakpoint
CREATE INDEX "mission_tracks_mission_id_index" ON "mission_tracks" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "mission_tracks_assignment_id_index" ON "mission_tracks" USING btree ("assignment_id");--> statement-breakpoint
CREATE INDEX "mission_tracks_track_id_index" ON "mission_tracks" USING btree ("track_id");--> statement-breakpoint
CREATE INDEX "mission_tracks_owner_id_index" ON "mission_tracks" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "mission_tracks_dog_id_index" ON "mission_tracks" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "position_sharings_mission_id_index" ON "position_sharings" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "position_sharings_user_id_index" ON "position_sharings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "review_notes_mission_id_index" ON "review_notes" USING btree ("mission_id");--> statement-breakpoint
CREATE INDEX "review_notes_author_id_index" ON "review_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "trail_pages_user_id_index" ON "trail_pages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "invitation_codes_invitation_id_index" ON "invitation_codes" USING btree ("invitation_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_org_id_email_index" ON "invitations" USING btree ("org_id","email");--> statement-breakpoint
CREATE INDEX "invitations_invited_by_id_index" ON "invitations" USING btree ("invited_by_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_org_id_user_id_index" ON "memberships" USING btree ("org_id","user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dogs_owner_user_id_index" ON "dogs" USING btree ("owner_user_id");--> statement-breakpoint
CREATE INDEX "dogs_org_id_index" ON "dogs" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "training_records_dog_id_index" ON "training_records" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "training_records_handler_id_index" ON "training_records" USING btree ("handler_id");--> statement-breakpoint
CREATE INDEX "training_records_session_id_index" ON "training_records" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "training_records_assessor_id_index" ON "training_records" USING btree ("assessor_id");--> statement-breakpoint
CREATE INDEX "training_records_track_ids_index" ON "training_records" USING gin ("track_ids");--> statement-breakpoint
CREATE INDEX "map_plans_owner_id_index" ON "map_plans" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "map_plans_org_id_index" ON "map_plans" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "availabilities_org_id_date_user_id_index" ON "availabilities" USING btree ("org_id","date","user_id");--> statement-breakpoint
CREATE INDEX "availabilities_user_id_index" ON "availabilities" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "duty_signups_slot_id_user_id_index" ON "duty_signups" USING btree ("slot_id","user_id");--> statement-breakpoint
CREATE INDEX "duty_signups_user_id_index" ON "duty_signups" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "duty_slots_org_id_end_index" ON "duty_slots" USING btree ("org_id","end");--> statement-breakpoint
CREATE INDEX "equipment_org_id_index" ON "equipment" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "reservations_equipment_id_to_index" ON "reservations" USING btree ("equipment_id","to");--> statement-breakpoint
CREATE INDEX "reservations_user_id_index" ON "reservations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "time_entries_org_id_index" ON "time_entries" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "time_entries_user_id_date_index" ON "time_entries" USING btree ("user_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_feed_scope_version_index" ON "sync_feed" USING btree ("scope","version");--> statement-breakpoint
CREATE UNIQUE INDEX "attendances_session_id_user_id_index" ON "attendances" USING btree ("session_id","user_id");--> statement-breakpoint
CREATE INDEX "attendances_user_id_index" ON "attendances" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "enrollments_program_id_dog_id_index" ON "enrollments" USING btree ("program_id","dog_id");--> statement-breakpoint
CREATE INDEX "enrollments_dog_id_index" ON "enrollments" USING btree ("dog_id");--> statement-breakpoint
CREATE UNIQUE INDEX "feedback_receipts_user_id_feedback_id_index" ON "feedback_receipts" USING btree ("user_id","feedback_id");--> statement-breakpoint
CREATE INDEX "feedback_org_id_index" ON "feedback" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "feedback_training_record_id_index" ON "feedback" USING btree ("training_record_id");--> statement-breakpoint
CREATE INDEX "feedback_handler_id_index" ON "feedback" USING btree ("handler_id");--> statement-breakpoint
CREATE INDEX "feedback_trainer_id_index" ON "feedback" USING btree ("trainer_id");--> statement-breakpoint
CREATE INDEX "programs_owner_id_index" ON "programs" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "programs_org_id_index" ON "programs" USING btree ("org_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reached_milestones_enrollment_id_milestone_id_index" ON "reached_milestones" USING btree ("enrollment_id","milestone_id");--> statement-breakpoint
CREATE INDEX "reached_milestones_trainer_id_index" ON "reached_milestones" USING btree ("trainer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "session_answers_session_id_user_id_index" ON "session_answers" USING btree ("session_id","user_id");--> statement-breakpoint
CREATE INDEX "session_answers_user_id_index" ON "session_answers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "session_answers_dog_ids_index" ON "session_answers" USING gin ("dog_ids");--> statement-breakpoint
CREATE INDEX "sessions_org_id_index" ON "sessions" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sessions_plan_id_index" ON "sessions" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "sessions_participant_ids_index" ON "sessions" USING gin ("participant_ids");--> statement-breakpoint
CREATE INDEX "deleted_tracks_owner_id_index" ON "deleted_tracks" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "track_chunks_owner_id_index" ON "track_chunks" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "tracks_owner_id_index" ON "tracks" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "tracks_dog_id_index" ON "tracks" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "tracks_partner_track_id_index" ON "tracks" USING btree ("partner_track_id");--> statement-breakpoint
CREATE INDEX "tracks_tracker_id_index" ON "tracks" USING btree ("tracker_id");--> statement-breakpoint
CREATE INDEX "tracker_positions_received_at_index" ON "tracker_positions" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "trackers_owner_id_index" ON "trackers" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "trackers_dog_id_index" ON "trackers" USING btree ("dog_id");