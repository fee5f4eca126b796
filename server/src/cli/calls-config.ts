import { writeBridgeFiles } from '../calls/bridge/files';
import { bridgeFolder, readBridgeSettings, startCommand } from '../calls/bridge/settings';

/** Without `out`, the folder is MOTO_ASTERISK_DIR. */
export function callsConfigCommand({ out }: { out?: string }): void {
  const settings = readBridgeSettings(process.env);
  const folder = bridgeFolder(process.env, out);
  writeBridgeFiles(settings, folder);
  console.log(`Wrote Asterisk's files to ${folder}, for a trunk by ${settings.MOTO_TRUNK_KIND}.`);
  console.log(`Start or restart it with: ${startCommand(folder)}`);
  console.log(`Then check it with: ${out ? `MOTO_ASTERISK_DIR=${folder} ` : ''}moto doctor`);
}
