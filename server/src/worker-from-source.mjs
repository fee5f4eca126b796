// A worker thread does not inherit its parent's TypeScript loader, which tests and `npm run dev` rely on.
import { tsImport } from 'tsx/esm/api';

export default (await tsImport('./worker.ts', import.meta.url)).default;
