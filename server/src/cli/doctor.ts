import { checkBridge } from '../calls/bridge/checks';
import { bridgeFolder, readBridgeSettings } from '../calls/bridge/settings';
import { placeTestCall, planTestCall } from '../calls/bridge/test-call';
import { readEnvironment } from '../platform/environment';
import { SetupError } from '../platform/setup-error';
import { printFinding } from './findings';
import { databaseVariables } from './settings';

/** With a number, it ends by ringing that phone. */
export async function doctorCommand(typedNumber?: string): Promise<void> {
  const settings = readBridgeSettings(process.env);
  const folder = bridgeFolder(process.env);
  const { MOTO_COUNTRIES } = readEnvironment(process.env, { MOTO_COUNTRIES: databaseVariables.MOTO_COUNTRIES });
  const call = typedNumber === undefined ? undefined : planTestCall(settings, MOTO_COUNTRIES, typedNumber);

  const findings = await checkBridge(settings, folder);
  for (const { subject, trouble } of findings) printFinding(subject, trouble);
  const failed = findings.filter(({ trouble }) => trouble).length;
  if (failed > 0) throw new SetupError(`${failed} of ${findings.length} checks failed.`);
  if (!call) return;

  console.log(`Calling ${call.dialled}, which should show ${call.shown}. Answer, and press 1.`);
  const trouble = await placeTestCall(settings, folder, call);
  printFinding('The test call was answered, and its key press came back', trouble);
  if (trouble) throw new SetupError('The test call failed.');
}
