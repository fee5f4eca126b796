import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import './page.css';

/** A page needs no gesture root, but it must name its language: screen readers pronounce by it. */
export function Host({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTranslation().i18n;
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  return children;
}
