// partysocket copies every frame into a MessageEvent, which React Native does not make global.
Object.assign(globalThis, { MessageEvent: (globalThis as { MessageEvent?: unknown }).MessageEvent ?? Event });
