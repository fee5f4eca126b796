export { showToast as presentNotice } from './toast';

/** On the web, notices show in the page alone. */
export function allowNotifications(): Promise<void> {
  return Promise.resolve();
}

export const forgetNotifications = (): void => undefined;
