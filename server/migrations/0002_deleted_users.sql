CREATE TABLE "deleted_users" (
	"id_hash" text PRIMARY KEY NOT NULL
);
