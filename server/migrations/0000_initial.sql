CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "devices" (
	"token" text PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_hash" text,
	"rotated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_hash_unique" UNIQUE("refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"address_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text DEFAULT 'resident' NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"phone" text,
	"email" text,
	"language" text DEFAULT 'tr' NOT NULL,
	"blood_group" text,
	"blood_consent_at" timestamp (3) with time zone,
	"blood_alerts" boolean DEFAULT false NOT NULL,
	"request_alerts" boolean DEFAULT true NOT NULL,
	"reward_alerts" boolean DEFAULT true NOT NULL,
	"staff_blood_alerts" boolean DEFAULT true NOT NULL,
	"invite_code" text NOT NULL,
	"invited_by" uuid,
	"points" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_invite_code_unique" UNIQUE("invite_code"),
	CONSTRAINT "users_points_not_negative" CHECK ("users"."points" >= 0)
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"idempotency_key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"install_hash" text,
	"title" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "chat_threads_one_owner" CHECK (num_nonnulls("chat_threads"."user_id", "chat_threads"."install_hash") = 1)
);
--> statement-breakpoint
CREATE TABLE "staff_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid,
	"action" text NOT NULL,
	"subject_id" text NOT NULL,
	"summary" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_pauses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blood_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"blood_group" text NOT NULL,
	"units" integer NOT NULL,
	"hospital" text NOT NULL,
	"pin" jsonb,
	"contact_phone" text,
	"note" text,
	"deadline" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"pending_since" timestamp (3) with time zone NOT NULL,
	"reminders_sent" integer DEFAULT 0 NOT NULL,
	"verified_by" uuid,
	"verified_at" timestamp (3) with time zone,
	"alert_id" bigint,
	"removal_reason" text,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contact_reveals" (
	"blood_request_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "contact_reveals_blood_request_id_user_id_day_pk" PRIMARY KEY("blood_request_id","user_id","day")
);
--> statement-breakpoint
CREATE TABLE "donation_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"blood_request_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"rest_ends_on" date,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "donation_offers_once" UNIQUE("blood_request_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "bus_accuracy" (
	"hour" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"checked" integer NOT NULL,
	"counts" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bus_feed_outage" (
	"ongoing" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"staff_told" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bus_model_records" (
	"key" text PRIMARY KEY NOT NULL,
	"values" double precision[] NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bus_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"body" text NOT NULL,
	"body_en" text,
	"line_ids" text[] NOT NULL,
	"stop_ids" text[] NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "completed_steps" (
	"name" text PRIMARY KEY NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"body" text NOT NULL,
	"body_en" text,
	"image_id" uuid,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"venue" text,
	"published_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "posts_only_events_take_place" CHECK (num_nonnulls("posts"."starts_at", "posts"."ends_at", "posts"."venue")
        = case "posts"."type" when 'event' then 3 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "stories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"image_id" uuid NOT NULL,
	"caption" text NOT NULL,
	"caption_en" text,
	"published_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "game_rounds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"game" text NOT NULL,
	"day" date,
	"play" jsonb NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"score" integer,
	"points_earned" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "game_rounds_once_a_day" UNIQUE("user_id","day","game")
);
--> statement-breakpoint
CREATE TABLE "known_mailboxes" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_runners" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"is_public" boolean NOT NULL,
	"uses" integer NOT NULL,
	"town_file" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox_entries" (
	"notification_id" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "inbox_entries_notification_id_user_id_pk" PRIMARY KEY("notification_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"link" text NOT NULL,
	"public_path" text,
	"topic" text,
	"valid_until" timestamp (3) with time zone,
	"donors" jsonb,
	"fanned_out_to" uuid,
	"recipients" integer DEFAULT 0 NOT NULL,
	"sent" integer DEFAULT 0 NOT NULL,
	"failed" integer DEFAULT 0 NOT NULL,
	"over_budget" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pharmacies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"import_key" text,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"edited_by_staff" boolean DEFAULT false NOT NULL,
	CONSTRAINT "pharmacies_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "pharmacy_duties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pharmacy_id" uuid NOT NULL,
	"duty_start" timestamp (3) with time zone NOT NULL,
	"duty_end" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pharmacy_duties_period" CHECK ("pharmacy_duties"."duty_start" < "pharmacy_duties"."duty_end")
);
--> statement-breakpoint
CREATE TABLE "pharmacy_revision" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text,
	"name" text NOT NULL,
	"name_en" text,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"description_en" text,
	"opening_hours" text,
	"opening_hours_en" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "places_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"revision" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "places_revision_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "places_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"user_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"visited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "visits_user_id_place_id_pk" PRIMARY KEY("user_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "points_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "points_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" text NOT NULL,
	"cause" text NOT NULL,
	"label" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "points_entries_once_per_cause" UNIQUE("user_id","reason","cause"),
	CONSTRAINT "points_entries_only_vouchers_cost" CHECK ("points_entries"."amount" > 0 or "points_entries"."reason" = 'redeem')
);
--> statement-breakpoint
CREATE TABLE "streaks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"days" integer NOT NULL,
	"longest" integer NOT NULL,
	"last_day" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "prayer_days" (
	"date" date PRIMARY KEY NOT NULL,
	"imsak" text NOT NULL,
	"gunes" text NOT NULL,
	"ogle" text NOT NULL,
	"ikindi" text NOT NULL,
	"aksam" text NOT NULL,
	"yatsi" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"last_granted" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "civic_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "civic_requests_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"user_id" uuid,
	"draft_key" text NOT NULL,
	"kind" text NOT NULL,
	"category" text NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"search_text" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"fixed" boolean,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "civic_requests_number_unique" UNIQUE("number"),
	CONSTRAINT "civic_requests_once_per_draft" UNIQUE("user_id","draft_key")
);
--> statement-breakpoint
CREATE TABLE "request_updates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"staff_id" uuid,
	"from_status" text NOT NULL,
	"to_status" text NOT NULL,
	"message" text NOT NULL,
	"photo_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "request_updates_in_order" UNIQUE("request_id","revision")
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"description" text NOT NULL,
	"description_en" text,
	"points_cost" integer NOT NULL,
	"picture_id" uuid,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"limit_per_person" integer NOT NULL,
	"stock" integer,
	"taken" integer DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"take_down_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "campaigns_within_stock" CHECK ("campaigns"."taken" between 0 and coalesce("campaigns"."stock", "campaigns"."taken"))
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"merchant_id" uuid,
	"name" text,
	"category" text,
	"address" text,
	"opening_hours" text,
	"lat" double precision,
	"lng" double precision,
	"picture_id" uuid,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "shops_merchant_unique" UNIQUE("merchant_id")
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"campaign_id" uuid NOT NULL,
	"user_id" uuid,
	"turn" integer NOT NULL,
	"code" text NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"description" text NOT NULL,
	"description_en" text,
	"points_cost" integer NOT NULL,
	"status" text DEFAULT 'issued' NOT NULL,
	"purchase_key" text NOT NULL,
	"redeem_key" text,
	"reminded" boolean DEFAULT false NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"redeemed_at" timestamp (3) with time zone,
	CONSTRAINT "vouchers_code_unique" UNIQUE("code"),
	CONSTRAINT "vouchers_once_per_key" UNIQUE("user_id","purchase_key"),
	CONSTRAINT "vouchers_once_per_turn" UNIQUE("campaign_id","user_id","turn")
);
--> statement-breakpoint
CREATE TABLE "street_batches" (
	"version" text NOT NULL,
	"position" integer NOT NULL,
	"edges" json NOT NULL,
	CONSTRAINT "street_batches_version_position_pk" PRIMARY KEY("version","position")
);
--> statement-breakpoint
CREATE TABLE "street_networks" (
	"version" text PRIMARY KEY NOT NULL,
	"attribution" text,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quiz_attempts" (
	"user_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"choices" integer[] NOT NULL,
	CONSTRAINT "quiz_attempts_user_id_task_id_pk" PRIMARY KEY("user_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "task_completions" (
	"user_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"points_earned" integer NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "task_completions_user_id_task_id_pk" PRIMARY KEY("user_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"description" text,
	"description_en" text,
	"reward" integer NOT NULL,
	"active" boolean NOT NULL,
	"request_kind" text,
	"questions" jsonb NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "tasks_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "trail_stops" (
	"task_id" uuid NOT NULL,
	"place_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "trail_stops_task_id_place_id_pk" PRIMARY KEY("task_id","place_id")
);
--> statement-breakpoint
CREATE TABLE "timetable_patterns" (
	"version" text NOT NULL,
	"position" integer NOT NULL,
	"pattern" json NOT NULL,
	CONSTRAINT "timetable_patterns_version_position_pk" PRIMARY KEY("version","position")
);
--> statement-breakpoint
CREATE TABLE "timetables" (
	"version" text PRIMARY KEY NOT NULL,
	"network" json NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_actions" ADD CONSTRAINT "staff_actions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_pauses" ADD CONSTRAINT "alert_pauses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blood_requests" ADD CONSTRAINT "blood_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blood_requests" ADD CONSTRAINT "blood_requests_verified_by_users_id_fk" FOREIGN KEY ("verified_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blood_requests" ADD CONSTRAINT "blood_requests_alert_id_notifications_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."notifications"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_reveals" ADD CONSTRAINT "contact_reveals_blood_request_id_blood_requests_id_fk" FOREIGN KEY ("blood_request_id") REFERENCES "public"."blood_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_reveals" ADD CONSTRAINT "contact_reveals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "donation_offers" ADD CONSTRAINT "donation_offers_blood_request_id_blood_requests_id_fk" FOREIGN KEY ("blood_request_id") REFERENCES "public"."blood_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "donation_offers" ADD CONSTRAINT "donation_offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "game_rounds" ADD CONSTRAINT "game_rounds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pharmacy_duties" ADD CONSTRAINT "pharmacy_duties_pharmacy_id_pharmacies_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."pharmacies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points_entries" ADD CONSTRAINT "points_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streaks" ADD CONSTRAINT "streaks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "civic_requests" ADD CONSTRAINT "civic_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_updates" ADD CONSTRAINT "request_updates_request_id_civic_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."civic_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_updates" ADD CONSTRAINT "request_updates_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_merchant_id_users_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "street_batches" ADD CONSTRAINT "street_batches_version_street_networks_version_fk" FOREIGN KEY ("version") REFERENCES "public"."street_networks"("version") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "quiz_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "quiz_attempts_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_completions" ADD CONSTRAINT "task_completions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_completions" ADD CONSTRAINT "task_completions_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_stops" ADD CONSTRAINT "trail_stops_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trail_stops" ADD CONSTRAINT "trail_stops_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timetable_patterns" ADD CONSTRAINT "timetable_patterns_version_timetables_version_fk" FOREIGN KEY ("version") REFERENCES "public"."timetables"("version") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_by_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_by_session" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_previous_hash" ON "sessions" USING btree ("previous_hash");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_address" ON "sign_in_codes" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "users_by_joining" ON "users" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "users_listening_for_blood" ON "users" USING btree ("id","blood_group") WHERE "users"."blood_alerts";--> statement-breakpoint
CREATE INDEX "users_donors_by_group" ON "users" USING btree ("blood_group") WHERE "users"."blood_alerts";--> statement-breakpoint
CREATE INDEX "users_by_inviter" ON "users" USING btree ("invited_by") WHERE "users"."invited_by" is not null;--> statement-breakpoint
CREATE INDEX "users_with_a_role" ON "users" USING btree ("role") WHERE "users"."role" <> 'resident';--> statement-breakpoint
CREATE INDEX "chat_messages_by_thread" ON "chat_messages" USING btree ("thread_id","created_at","id");--> statement-breakpoint
CREATE INDEX "chat_threads_by_user" ON "chat_threads" USING btree ("user_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "chat_threads_by_install" ON "chat_threads" USING btree ("install_hash","updated_at","id");--> statement-breakpoint
CREATE INDEX "chat_threads_empty" ON "chat_threads" USING btree ("updated_at") WHERE "chat_threads"."title" = '';--> statement-breakpoint
CREATE INDEX "staff_actions_by_time" ON "staff_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "staff_actions_by_staff" ON "staff_actions" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "alert_pauses_by_end" ON "alert_pauses" USING btree ("until");--> statement-breakpoint
CREATE INDEX "blood_requests_by_owner" ON "blood_requests" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "blood_requests_by_status" ON "blood_requests" USING btree ("status","deadline");--> statement-breakpoint
CREATE INDEX "blood_requests_by_verifier" ON "blood_requests" USING btree ("verified_by");--> statement-breakpoint
CREATE INDEX "blood_requests_by_alert" ON "blood_requests" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "blood_requests_pinned" ON "blood_requests" USING btree ("hospital","created_at") WHERE "blood_requests"."pin" is not null;--> statement-breakpoint
CREATE INDEX "blood_requests_to_erase" ON "blood_requests" USING btree ("closed_at") WHERE "blood_requests"."contact_phone" is not null;--> statement-breakpoint
CREATE INDEX "contact_reveals_by_user" ON "contact_reveals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "contact_reveals_by_time" ON "contact_reveals" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "donation_offers_by_donor" ON "donation_offers" USING btree ("user_id","changed_at");--> statement-breakpoint
CREATE INDEX "bus_model_records_by_time" ON "bus_model_records" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "bus_notices_by_time" ON "bus_notices" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "bus_notices_by_last_day" ON "bus_notices" USING btree ("last_day");--> statement-breakpoint
CREATE INDEX "posts_by_type" ON "posts" USING btree ("type","published_at","id");--> statement-breakpoint
CREATE INDEX "posts_by_end" ON "posts" USING btree ("ends_at") WHERE "posts"."ends_at" is not null;--> statement-breakpoint
CREATE INDEX "stories_by_expiry" ON "stories" USING btree ("expires_at","id");--> statement-breakpoint
CREATE INDEX "game_rounds_by_time" ON "game_rounds" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "media_by_owner" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_unused" ON "media" USING btree ("created_at") WHERE "media"."uses" = 0;--> statement-breakpoint
CREATE INDEX "inbox_entries_by_user" ON "inbox_entries" USING btree ("user_id","created_at","notification_id");--> statement-breakpoint
CREATE INDEX "notifications_by_time" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notifications_by_topic" ON "notifications" USING btree ("topic") WHERE "notifications"."topic" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "pharmacy_duties_by_pharmacy" ON "pharmacy_duties" USING btree ("pharmacy_id","duty_start");--> statement-breakpoint
CREATE INDEX "pharmacy_duties_by_end" ON "pharmacy_duties" USING btree ("duty_end","duty_start");--> statement-breakpoint
CREATE INDEX "visits_by_place" ON "visits" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "visits_by_time" ON "visits" USING btree ("visited_at");--> statement-breakpoint
CREATE INDEX "points_entries_by_user" ON "points_entries" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "civic_requests_by_user" ON "civic_requests" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "civic_requests_by_time" ON "civic_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "civic_requests_by_status" ON "civic_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "civic_requests_by_sort" ON "civic_requests" USING btree ("category","kind","status","created_at","id");--> statement-breakpoint
CREATE INDEX "civic_requests_open_by_time" ON "civic_requests" USING btree ("created_at","id") WHERE "civic_requests"."status" in ('submitted', 'in_review', 'in_progress');--> statement-breakpoint
CREATE INDEX "civic_requests_open_by_place" ON "civic_requests" USING btree ("category","lat","lng") WHERE "civic_requests"."status" in ('submitted', 'in_review', 'in_progress');--> statement-breakpoint
CREATE INDEX "civic_requests_disputed" ON "civic_requests" USING btree ("created_at","id") WHERE not "civic_requests"."fixed";--> statement-breakpoint
CREATE INDEX "civic_requests_by_resolution" ON "civic_requests" USING btree ("resolved_at");--> statement-breakpoint
CREATE INDEX "civic_requests_by_category_resolution" ON "civic_requests" USING btree ("category","resolved_at");--> statement-breakpoint
CREATE INDEX "civic_requests_by_text" ON "civic_requests" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "request_updates_by_staff" ON "request_updates" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "request_updates_by_photo" ON "request_updates" USING btree ("photo_id") WHERE "request_updates"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "campaigns_by_time" ON "campaigns" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "campaigns_by_end" ON "campaigns" USING btree ("valid_until");--> statement-breakpoint
CREATE INDEX "campaigns_by_shop" ON "campaigns" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "vouchers_by_holder" ON "vouchers" USING btree ("user_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "vouchers_waiting" ON "vouchers" USING btree ("expires_at") WHERE "vouchers"."status" = 'issued';--> statement-breakpoint
CREATE INDEX "quiz_attempts_by_task" ON "quiz_attempts" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "task_completions_by_task" ON "task_completions" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "trail_stops_by_place" ON "trail_stops" USING btree ("place_id");