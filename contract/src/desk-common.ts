import { z } from 'zod';
import { byId, paging, text } from './common';
import { limits } from './limits';

export const search = paging.extend({ q: text(limits.searchLength).default('') });

export const queueSearch = search.extend({
  cursor: z
    .string()
    .regex(/^\d{1,16}_\d{1,16}$/)
    .optional(),
});

export const asAgent = { roles: ['agent'] } as const;
export const photo = { ...asAgent, params: byId, response: 'image/webp' } as const;
