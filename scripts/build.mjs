// Also npm's `prepare` step, so that `npm pack` and an install from a git URL get the server and the web app.
import { buildServer, buildWeb, install } from './lib/prepare.mjs';

await install({ justDone: ['install', 'ci'].includes(process.env.npm_command) });
await buildServer();
await buildWeb();
