import { useSyncExternalStore } from 'react';

/** A value kept outside React. Only the components that read it redraw when it changes. */
export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export interface Emitter<Message> {
  emit: (message: Message) => void;
  subscribe: (listener: (message: Message) => void) => () => void;
}

export function emitter<Message = void>(): Emitter<Message> {
  const listeners = new Set<(message: Message) => void>();
  return {
    emit: (message) => [...listeners].forEach((listener) => listener(message)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function observable<Value>(initial: Value): Observable<Value> {
  const changes = emitter();
  let current = initial;
  return {
    get: () => current,
    set: (value) => {
      current = value;
      changes.emit();
    },
    subscribe: changes.subscribe,
  };
}

export function useObservable<Value>(source: Observable<Value>): Value {
  return useSyncExternalStore(source.subscribe, source.get);
}
