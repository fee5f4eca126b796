import i18next from 'i18next';
import type { ReactNode } from 'react';
import { agent } from '@/component/agent/screens';
import { deskTexts } from '@/i18n/deskTexts';
import { ScreenStack } from './ScreenStack';

for (const [language, texts] of Object.entries(deskTexts))
  i18next.addResourceBundle(language, 'translation', texts, true);

export default function AgentNavigator(): ReactNode {
  return <ScreenStack screens={agent.screens} />;
}
