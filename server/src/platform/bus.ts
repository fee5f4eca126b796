import { EventEmitter } from 'node:events';

/** Published when messages from other processes may have been missed. */
export const GAP = 'gap';

/** Carries hints between the parts of a process, and between processes. Nothing that must not be lost goes here. */
export interface Bus {
  publish(topic: string, message: string): void;
  /** Returns the way to stop listening. */
  subscribe(topic: string, listener: (message: string) => void): () => void;
}

export function createLocalBus(): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (topic, message) => void emitter.emit(topic, message),
    subscribe(topic, listener) {
      emitter.on(topic, listener);
      return () => void emitter.off(topic, listener);
    },
  };
}
