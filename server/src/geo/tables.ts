import { doublePrecision, pgTable, smallint } from 'drizzle-orm/pg-core';

/** Two sums over the trips that began in each hour. They hold no place, no track and no driver. */
export const roadSpeeds = pgTable('road_speeds', {
  /** 0 to 23 on weekdays, and 24 to 47 at weekends. */
  hour: smallint().primaryKey(),
  expectedS: doublePrecision().notNull(),
  actualS: doublePrecision().notNull(),
});
