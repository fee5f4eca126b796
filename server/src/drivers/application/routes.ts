import type { Application } from '@moto/contract/applications';
import type { Host } from '../../platform/host';
import { readPicture } from '../../platform/pictures';
import type { Platform } from '../../platform/platform';
import { orNotFound } from '../../platform/problem';
import { addDocument, setPlate, setPortrait, submit } from './applying';
import { applicationView, findFile, newestPortraitId } from './file';

export function registerApplications({ api }: Host, s: Platform): void {
  async function viewAfter(userId: string, change?: Promise<void>): Promise<Application> {
    await change;
    return applicationView(s, await findFile(s, userId));
  }

  api.route('GET /application', ({ caller }) => viewAfter(caller.id));
  api.creates('POST /application/documents', {
    create: ({ caller, query, file }, id) =>
      viewAfter(caller.id, addDocument(s, caller.id, { ...query, id }, file.bytes)),
    replay: async ({ caller }, id) => {
      const view = await viewAfter(caller.id);
      return view.documents.some((document) => document.id === id) ? view : undefined;
    },
  });
  api.route('PUT /application/plate', ({ caller, body }) => viewAfter(caller.id, setPlate(s, caller.id, body.plate)));
  api.route('POST /application/portrait', ({ caller, file }) =>
    viewAfter(caller.id, setPortrait(s, caller.id, file.bytes)),
  );
  api.route('POST /application/submit', ({ caller }) => viewAfter(caller.id, submit(s, caller.id)));

  api.route('GET /application/documents/:id/photo', async ({ caller, params }) => {
    const document = (await findFile(s, caller.id))?.documents.find(({ id }) => id === params.id);
    return readPicture(s, orNotFound(document?.pictureId));
  });
  api.route('GET /application/portrait', async ({ caller }) =>
    readPicture(s, orNotFound(newestPortraitId(orNotFound(await findFile(s, caller.id))))),
  );
}
