import { checkBridge } from '../calls/bridge/checks';
import { bridgeFolder, readBridgeSettings } from '../calls/bridge/settings';
import { SetupError } from '../platform/setup-error';
import { printFinding } from './findings';

export async function doctorCommand(): Promise<void> {
  const findings = await checkBridge(readBridgeSettings(process.env), bridgeFolder(process.env));
  for (const { subject, trouble } of findings) printFinding(subject, trouble);
  const failed = findings.filter(({ trouble }) => trouble).length;
  if (failed > 0) throw new SetupError(`${failed} of ${findings.length} checks failed.`);
}
