import { checkGateway, type KitCards } from '../payments/gateway-kit';
import { loadGateway } from '../payments/gateway-module';
import { printFinding } from './findings';

export async function gatewayCheckCommand(file: string, cards: KitCards): Promise<void> {
  const results = await checkGateway(await loadGateway(file), cards);
  for (const { name, failure } of results) printFinding(name, failure);
  process.exit(results.some(({ failure }) => failure) ? 1 : 0);
}
