import type { Role } from '@moto/contract/route';
import { useEffect, type ReactNode } from 'react';
import { useProfile } from '@/component/auth/queries';
import { presentNotice } from '@/services/notifications';
import { socketPushChannel } from '@/services/push';
import { updateProfile } from '@/services/session';
import { applyEvent, connectSocket, serverFrames } from '@/services/socket';
import { featuresOf } from './features';

/** Keeps the socket open, applies each feature's rules to its events, and follows changes to the user's role. */
export function LiveUpdates({ token, role }: { token: string; role: Role }): ReactNode {
  // The server knows a socket by the role that it connected with.
  useEffect(() => connectSocket(token), [token, role]);

  useEffect(() => {
    const features = featuresOf(role);
    const push = socketPushChannel(features.map(({ notices }) => notices ?? {}));
    void push.register();
    const subscriptions = [
      push.onMessage(presentNotice),
      serverFrames.subscribe((frame) => features.forEach(({ updates = {} }) => applyEvent(updates, frame))),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [role]);

  const me = useProfile().data;
  useEffect(() => {
    if (me) void updateProfile(me);
  }, [me]);
  return null;
}
