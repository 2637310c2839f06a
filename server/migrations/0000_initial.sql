CREATE TABLE "ad_grants" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"free_used" integer DEFAULT 0 NOT NULL,
	"ad_credits" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad_views" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"granted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "calendar_feeds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"child_id" uuid,
	"language" text NOT NULL,
	"secret" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "calendar_feeds_secret_unique" UNIQUE("secret")
);
--> statement-breakpoint
CREATE TABLE "device_links" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"used_by" text
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"sub_hash" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'ja' NOT NULL,
	"session" integer DEFAULT 0 NOT NULL,
	"push_kind" text,
	"push_token" text,
	"push_keys" jsonb,
	"remind_at" timestamp with time zone,
	"reminded" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_sub_hash_unique" UNIQUE("sub_hash"),
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"family_id" uuid,
	"joined_at" timestamp with time zone,
	"seniority" integer DEFAULT 0 NOT NULL,
	"reminder_lead_days" integer DEFAULT 1 NOT NULL,
	"reminder_hour" integer DEFAULT 20 NOT NULL,
	"recovery_hash" text,
	"recovery_code_saved" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "users_recovery_hash_unique" UNIQUE("recovery_hash")
);
--> statement-breakpoint
CREATE TABLE "children" (
	"id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"name" text NOT NULL,
	"color" text NOT NULL,
	"school_year" integer NOT NULL,
	"grade" integer,
	"class_names" text[] NOT NULL,
	"places" text[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"seq" bigint NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "families" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"cursor" bigint DEFAULT 1 NOT NULL,
	"seq" bigint NOT NULL,
	"purged_seq" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "families_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "gone_rows" (
	"family_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "gone_rows_family_id_id_pk" PRIMARY KEY("family_id","id")
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"color" text NOT NULL,
	"merged_into" uuid,
	"deleted_at" timestamp with time zone,
	"seq" bigint NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "batch_alerts" (
	"family_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"confirmed_by" uuid NOT NULL,
	"due_at" timestamp with time zone,
	CONSTRAINT "batch_alerts_family_id_batch_id_pk" PRIMARY KEY("family_id","batch_id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"notice_id" uuid,
	"family_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"date" date,
	"end_date" date,
	"time" text,
	"all_day" boolean NOT NULL,
	"weekdays" jsonb NOT NULL,
	"note" text,
	"amount_yen" integer,
	"done" boolean NOT NULL,
	"done_by" uuid,
	"ticks" jsonb NOT NULL,
	"child_ids" uuid[],
	"assignee_id" uuid,
	"parent_id" uuid,
	"role" text,
	"audience" jsonb,
	"kept" boolean NOT NULL,
	"moved_from" date,
	"doubt" jsonb,
	"place" jsonb,
	"position" integer NOT NULL,
	"source" text NOT NULL,
	"read_as" jsonb,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"seq" bigint NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notice_files" (
	"notice_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"id" uuid NOT NULL,
	"family_id" uuid NOT NULL,
	"mime" text NOT NULL,
	"bytes" integer NOT NULL,
	"state" text DEFAULT 'missing' NOT NULL,
	"error_code" text,
	"page_count" integer DEFAULT 1 NOT NULL,
	"sha256" text,
	CONSTRAINT "notice_files_notice_id_index_pk" PRIMARY KEY("notice_id","index"),
	CONSTRAINT "notice_files_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "notice_tags" (
	"notice_id" uuid NOT NULL,
	"tag_id" uuid NOT NULL,
	CONSTRAINT "notice_tags_notice_id_tag_id_pk" PRIMARY KEY("notice_id","tag_id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"family_id" uuid NOT NULL,
	"created_by" uuid,
	"source_type" text NOT NULL,
	"title" text NOT NULL,
	"issuer" text,
	"notice_date" date,
	"captured_on" date NOT NULL,
	"status" text NOT NULL,
	"rereading" boolean DEFAULT false NOT NULL,
	"round" integer DEFAULT 0 NOT NULL,
	"shared" boolean DEFAULT false NOT NULL,
	"full_text" text COMPRESSION lz4 DEFAULT '' NOT NULL,
	"page_count" integer NOT NULL,
	"error_code" text,
	"engine" text,
	"audience" jsonb,
	"batch_id" uuid,
	"duplicate_of" uuid,
	"pinned" boolean DEFAULT false NOT NULL,
	"child_ids" uuid[] DEFAULT '{}' NOT NULL,
	"seen_by" uuid[] DEFAULT '{}' NOT NULL,
	"dismissed" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"charge" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	"seq" bigint NOT NULL,
	"stamps" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"notice_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"file_index" integer NOT NULL,
	"version" integer NOT NULL,
	"storage_path" text NOT NULL,
	"thumbnail_path" text NOT NULL,
	"mime" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "text_runs" (
	"notice_id" uuid PRIMARY KEY NOT NULL,
	"runs" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "page_readings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"notice_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"page_index" integer NOT NULL,
	"round" integer NOT NULL,
	"sizes" jsonb,
	"failure" jsonb,
	"reported" boolean DEFAULT false NOT NULL,
	CONSTRAINT "page_readings_page" UNIQUE("notice_id","file_id","page_index")
);
--> statement-breakpoint
CREATE TABLE "server_secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ad_grants" ADD CONSTRAINT "ad_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_views" ADD CONSTRAINT "ad_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_feeds" ADD CONSTRAINT "calendar_feeds_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_links" ADD CONSTRAINT "device_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gone_rows" ADD CONSTRAINT "gone_rows_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batch_alerts" ADD CONSTRAINT "batch_alerts_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_files" ADD CONSTRAINT "notice_files_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_files" ADD CONSTRAINT "notice_files_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_tags" ADD CONSTRAINT "notice_tags_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_tags" ADD CONSTRAINT "notice_tags_tag_id_tags_id_fk" FOREIGN KEY ("tag_id") REFERENCES "public"."tags"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_family_id_families_id_fk" FOREIGN KEY ("family_id") REFERENCES "public"."families"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pages" ADD CONSTRAINT "pages_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_runs" ADD CONSTRAINT "text_runs_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_readings" ADD CONSTRAINT "page_readings_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ad_views_user" ON "ad_views" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ad_views_started" ON "ad_views" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "calendar_feeds_family" ON "calendar_feeds" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "calendar_feeds_user" ON "calendar_feeds" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "calendar_feeds_child" ON "calendar_feeds" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "device_links_user" ON "device_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_user" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_remind_at" ON "devices" USING btree ("remind_at") WHERE "devices"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "users_family" ON "users" USING btree ("family_id");--> statement-breakpoint
CREATE INDEX "children_changes" ON "children" USING btree ("family_id","seq");--> statement-breakpoint
CREATE INDEX "children_trash" ON "children" USING btree ("deleted_at") WHERE "children"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "gone_rows_changes" ON "gone_rows" USING btree ("family_id","seq");--> statement-breakpoint
CREATE INDEX "gone_rows_trash" ON "gone_rows" USING btree ("deleted_at");--> statement-breakpoint
CREATE INDEX "tags_changes" ON "tags" USING btree ("family_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "tags_name" ON "tags" USING btree ("family_id","name_key") WHERE "tags"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "tags_trash" ON "tags" USING btree ("deleted_at") WHERE "tags"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "batch_alerts_due" ON "batch_alerts" USING btree ("due_at") WHERE "batch_alerts"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "items_changes" ON "items" USING btree ("family_id","seq");--> statement-breakpoint
CREATE INDEX "items_notice" ON "items" USING btree ("notice_id");--> statement-breakpoint
CREATE INDEX "items_agenda" ON "items" USING btree ("family_id","date");--> statement-breakpoint
CREATE INDEX "items_paperless" ON "items" USING btree ("family_id") WHERE "items"."notice_id" is null;--> statement-breakpoint
CREATE INDEX "items_trash" ON "items" USING btree ("deleted_at") WHERE "items"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "notice_files_content" ON "notice_files" USING btree ("family_id","sha256");--> statement-breakpoint
CREATE INDEX "notice_tags_tag" ON "notice_tags" USING btree ("tag_id");--> statement-breakpoint
CREATE INDEX "notices_changes" ON "notices" USING btree ("family_id","seq");--> statement-breakpoint
CREATE INDEX "notices_recent" ON "notices" USING btree ("family_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_creator" ON "notices" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "notices_batch" ON "notices" USING btree ("batch_id") WHERE "notices"."batch_id" is not null;--> statement-breakpoint
CREATE INDEX "notices_trash" ON "notices" USING btree ("deleted_at") WHERE "notices"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "notices_unshared" ON "notices" USING btree ("updated_at") WHERE not "notices"."shared";--> statement-breakpoint
CREATE INDEX "notices_reading" ON "notices" USING btree ("updated_at") WHERE "notices"."status" = 'processing' or "notices"."rereading";--> statement-breakpoint
CREATE INDEX "pages_notice" ON "pages" USING btree ("notice_id","index");