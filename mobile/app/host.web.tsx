import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import './page.css';

// The icons travel while the app starts. Asked for by the page itself, they would share the line with the script.
// App.tsx says why a request waits until the script has loaded.
queueMicrotask(() => void document.fonts.load('1em Ionicons').catch(() => undefined));

/** A page needs no gesture root, but it must name its language: screen readers pronounce by it. */
export function Host({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTranslation().i18n;
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  return children;
}
