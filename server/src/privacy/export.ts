import { myData, type MyData } from '@moto/contract/privacy';
import { personalData, type PrivacyServices } from './features';

export async function exportData(s: PrivacyServices, userId: string): Promise<MyData> {
  const data: Partial<MyData> = { exportedAt: s.clock.now().toISOString() };
  for (const feature of Object.values(personalData)) Object.assign(data, await feature.export?.(s, userId, data));
  return myData.parse(data);
}
