CREATE TABLE "popular_dishes" (
	"restaurant_id" uuid PRIMARY KEY NOT NULL,
	"menu_item_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "food_stars" integer;--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "restaurant_id" uuid;--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "food_published" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "door_photo_id" uuid;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "rating_avg" double precision;--> statement-breakpoint
ALTER TABLE "popular_dishes" ADD CONSTRAINT "popular_dishes_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ratings_restaurant_id_index" ON "ratings" USING btree ("restaurant_id");--> statement-breakpoint
CREATE INDEX "unpublished_food_marks" ON "ratings" USING btree ("restaurant_id") WHERE restaurant_id is not null and not food_published;--> statement-breakpoint
CREATE INDEX "orders_with_door_photo" ON "orders" USING btree ("id") WHERE door_photo_id is not null;