import { buildServer, buildWeb, install } from './lib/prepare.mjs';

await install();
await buildServer();
await buildWeb();

// In this process, so that whoever stops it stops the server.
process.argv.splice(2, 0, 'demo');
await import('../dist/moto.js');
