CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sync_cursor" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_auth_subject" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "alert_watches" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"threshold" smallint NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"place_name" text NOT NULL,
	CONSTRAINT "alert_watches_user_id_type_pk" PRIMARY KEY("user_id","type")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"date" date NOT NULL,
	"band" smallint NOT NULL,
	"cause" text,
	"value" double precision NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"place_name" text NOT NULL,
	"notify_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"forecast_at" timestamp with time zone NOT NULL,
	CONSTRAINT "alerts_user_id_type_date_pk" PRIMARY KEY("user_id","type","date")
);
--> statement-breakpoint
CREATE TABLE "city_indexes" (
	"city_id" text NOT NULL,
	"date" date NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"pollen_index" smallint,
	"pollution_index" smallint,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "city_indexes_city_id_date_pk" PRIMARY KEY("city_id","date")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text,
	"status" text NOT NULL,
	"renews" boolean NOT NULL,
	"paid_until" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"last_verified_at" timestamp with time zone NOT NULL,
	"check_at" timestamp with time zone,
	CONSTRAINT "entitlements_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "feed_days" (
	"cell" text NOT NULL,
	"part" text NOT NULL,
	"date" date NOT NULL,
	"hours" json NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	CONSTRAINT "feed_days_cell_part_date_pk" PRIMARY KEY("cell","part","date")
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"user_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"category" text,
	"text" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "feedback_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"position" bigint NOT NULL,
	"state" json NOT NULL,
	CONSTRAINT "records_id_kind_user_id_pk" PRIMARY KEY("id","kind","user_id")
);
--> statement-breakpoint
CREATE TABLE "remote_config" (
	"key" text PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_watches" ADD CONSTRAINT "alert_watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_watches_cell" ON "alert_watches" USING btree ("lat","lon");--> statement-breakpoint
CREATE INDEX "entitlements_user" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "entitlements_due" ON "entitlements" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "records_since" ON "records" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");