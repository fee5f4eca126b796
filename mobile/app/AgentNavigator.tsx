import type { ReactNode } from 'react';
import { agent } from '@/component/agent/screens';
import { ScreenStack } from './ScreenStack';

export default function AgentNavigator(): ReactNode {
  return <ScreenStack screens={agent.screens} />;
}
