import { documentType, type DriverBar } from '@moto/contract/driving';
import { sql, type SQL } from 'drizzle-orm';
import { cityDate } from '../platform/local-time';

/** Why the row of `drivers` may not work, or null. Going online, matching and accepting all ask this. */
export function barOnDriver(now: Date): SQL<DriverBar | null> {
  return sql`case
    when drivers.status <> 'approved' then 'not_approved'
    when (select suspended from users account where account.id = drivers.user_id) then 'suspended'
    when (
      select count(distinct type) from driver_documents document
      where document.driver_id = drivers.user_id and document.status = 'ok'
        and (document.expires_on is null or document.expires_on >= ${cityDate(now)})
    ) < ${documentType.options.length} then 'documents'
  end`;
}
