import { SECOND } from '@moto/contract/policy';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { webBase } from '@/environment/settings';
import { showToast } from './toast';

const JUST_RELOADED_MS = 10 * SECOND;

/** The page as the server has it now, or undefined while it cannot be reached. */
function servedPage(): Promise<string | undefined> {
  return fetch(`${webBase}/`)
    .then((response) => (response.ok ? response.text() : undefined))
    .catch(() => undefined);
}

/** Stores the app's files, so that it starts offline. Browsers allow that only over HTTPS and on localhost. */
export async function keepBuild(): Promise<void> {
  if (!isSecureContext || process.env.NODE_ENV === 'development') return;
  await navigator.serviceWorker.register(`${webBase}/service-worker.js`).catch(() => undefined);
}

/** A kitchen's tab stays open for weeks. Reloading unasked could lose what someone is typing. */
export function watchForNewBuild(): void {
  const running = document.querySelector('script[type=module]')?.getAttribute('src') ?? '';
  const look = async (): Promise<void> => {
    if ((await servedPage())?.includes(running) !== false) return;
    showToast({ title: t('common.newBuild'), body: t('common.newBuildBody'), open: () => location.reload() });
  };
  for (const manager of [onlineManager, focusManager]) manager.subscribe((back) => void (back && look()));
}

/** A browser remembers a failed import, and a new build drops the old one's files: only a reload cures either. */
export async function restartForPart(error: Error): Promise<never> {
  while (!(await servedPage())) await new Promise((resolve) => setTimeout(resolve, 2 * SECOND));
  const [visit] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (visit?.type === 'reload' && performance.now() < JUST_RELOADED_MS) throw error;
  location.reload();
  return new Promise(() => undefined);
}
