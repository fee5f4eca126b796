// Started by mobile/app/screens.test.tsx: serves the tours' data, and sends their stops to the parent process.
import { startServer } from '../../server/src/testing/server';
import { linkTo } from './links';
import { prepareTours } from './stops';

// The clock stands still, so no order times out on a slow machine.
const server = await startServer();
const tours = await Promise.all(
  Object.values(await prepareTours(server)).map(async ({ user, stops }) => ({
    session: { token: user.token, user: await user.call('GET /me') },
    stops: stops.map(({ act, ...stop }) => ({ ...stop, link: linkTo(stop), acts: act !== undefined })),
  })),
);
process.once('disconnect', () => process.exit());
process.send!({ url: server.url, tours });
