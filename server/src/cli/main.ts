#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';
import { SetupError } from '../platform/setup-error';
import type { DemoOptions } from './demo';

function port(value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > 65_535) throw new InvalidArgumentError('A port is 0 to 65535.');
  return Number(value);
}

const moto = new Command('moto').description('Food delivery and motorcycle rides');

moto
  .command('demo')
  .description('run everything on stand-ins, with a sample town')
  .option('--port <number>', 'where to listen', port, 8080)
  .option('--data <folder>', 'where to keep the database, key and map', 'data')
  .option('--map <file>', 'an OpenStreetMap .osm.pbf of Istanbul, for real streets')
  .option('--no-bots', 'no simulated kitchens or drivers')
  .option('--lan', 'let phones on the same network connect')
  .action(async (options: DemoOptions) => (await import('./demo')).demoCommand(options));

await moto.parseAsync().catch((error: unknown) => {
  if (!(error instanceof SetupError)) throw error;
  moto.error(error.message);
});
