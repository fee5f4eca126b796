// Zod would try `eval`, which the web page's security policy forbids. Told this way, it stays out of the first download.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
