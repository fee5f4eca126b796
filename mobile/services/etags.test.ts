import { AxiosError, create } from 'axios';
import { revalidateWithETags } from './etags';

test('an answer that has not changed is taken from memory, and a changed one replaces it', async () => {
  let menu = 'soup';
  const statuses: number[] = [];
  const http = create({
    async adapter(config) {
      const status = config.headers.get('If-None-Match') === menu ? 304 : 200;
      statuses.push(status);
      if (!config.validateStatus?.(status)) throw new AxiosError(`Status ${status}`);
      return { config, status, statusText: '', headers: { etag: menu }, data: status === 200 ? { menu } : '' };
    },
  });
  revalidateWithETags(http);
  const read = async () => (await http.get('/menu', { params: { lat: 1 } })).data.menu;

  expect([await read(), await read()]).toEqual(['soup', 'soup']);
  menu = 'pide';
  expect([await read(), await read()]).toEqual(['pide', 'pide']);
  expect(statuses).toEqual([200, 304, 200, 304]);
});
