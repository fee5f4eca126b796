import { checkBridge } from '../calls/bridge/checks';
import { bridgeFolder, readBridgeSettings } from '../calls/bridge/settings';
import { SetupError } from '../platform/setup-error';

export async function doctorCommand(): Promise<void> {
  const findings = await checkBridge(readBridgeSettings(process.env), bridgeFolder(process.env));
  for (const { subject, trouble } of findings)
    console.log(trouble ? `FAIL  ${subject}\n      ${trouble}` : `ok    ${subject}`);
  const failed = findings.filter(({ trouble }) => trouble).length;
  if (failed > 0) throw new SetupError(`${failed} of ${findings.length} checks failed.`);
}
