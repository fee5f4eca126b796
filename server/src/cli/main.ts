#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command, InvalidArgumentError, Option } from 'commander';
import type { KitCards } from '../payments/gateway-kit';
import { packageFile } from '../platform/package-files';
import { SetupError } from '../platform/setup-error';
import type { DemoOptions } from './demo';

function port(value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > 65_535) throw new InvalidArgumentError('A port is 0 to 65535.');
  return Number(value);
}

const dataFolder = new Option('--data <folder>', "where the map, and the demo's database and key, are kept")
  .env('MOTO_DATA')
  .default('data');

const { version } = JSON.parse(readFileSync(packageFile('package.json'), 'utf8')) as { version: string };

// Each command is loaded when it is run, so that the others cost it no start-up time.
const moto = new Command('moto').description('Food delivery and motorcycle rides').version(version);

moto
  .command('demo')
  .description('run everything on stand-ins, with a sample town')
  .option('--port <number>', 'where to listen', port, 8080)
  .addOption(dataFolder)
  .option('--map <file>', 'an OpenStreetMap .osm.pbf of Istanbul, for real streets')
  .option('--no-bots', 'no simulated kitchens or drivers')
  .option('--lan', 'let phones on the same network connect')
  // `npm run dev` serves the app itself.
  .addOption(new Option('--app-url <url>').hideHelp())
  .action(async (options: DemoOptions) => (await import('./demo')).demoCommand(options));

moto
  .command('serve')
  .description('run the real service, with settings from the environment')
  .addOption(dataFolder)
  .action(async (options: { data: string }) => (await import('./serve')).serveCommand(options));

moto
  .command('agent')
  .description('call-centre agents')
  .command('add <phone...>')
  .description("make this number's account an agent")
  .action(async (phone: string[]) => (await import('./agent-add')).agentAddCommand(phone.join(' ')));

moto
  .command('key')
  .description('the key that encrypts personal data')
  .command('rotate')
  .description('move the database from MOTO_KEY to MOTO_NEW_KEY while the service runs')
  .action(async () => (await import('./key-rotate')).keyRotateCommand());

moto
  .command('map')
  .description("the city's map")
  .command('import <file>')
  .description('build search, routes and tiles from an OpenStreetMap .osm.pbf')
  .addOption(dataFolder)
  .action(async (file: string, { data }: { data: string }) =>
    (await import('./map-import')).importMapCommand(file, data),
  );

moto
  .command('calls')
  .description('masked calls')
  .command('config')
  .description("write Asterisk's configuration from the settings")
  .option('--out <folder>', 'where to write it (default: MOTO_ASTERISK_DIR, or /etc/moto/asterisk)')
  .action(async (options: { out?: string }) => (await import('./calls-config')).callsConfigCommand(options));

moto
  .command('doctor')
  .description('check the call bridge')
  .option('--call <phone...>', 'then ring this phone through the trunk')
  .action(async ({ call }: { call?: string[] }) => (await import('./doctor')).doctorCommand(call?.join(' ')));

moto
  .command('gateway')
  .description('card payments')
  .command('check <module>')
  .description("test a CardGateway module against the provider's test cards")
  .requiredOption('--working <token>', 'a card that always pays')
  .requiredOption('--declining <token>', 'a card that always declines')
  .action(async (file: string, cards: KitCards) => (await import('./gateway-check')).gatewayCheckCommand(file, cards));

await moto.parseAsync().catch((error: unknown) => {
  if (error instanceof SetupError) moto.error(error.message);
  // A folder that is closed to this user, or a full disk, is the operator's to mend, and a stack would not help.
  if (error instanceof Error && 'syscall' in error) moto.error(`The system refused: ${error.message}`);
  throw error;
});
