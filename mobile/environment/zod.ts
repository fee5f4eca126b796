import { config } from 'zod';

// Before any schema is built: zod would try `eval`, which the web page's security policy forbids.
config({ jitless: true });
