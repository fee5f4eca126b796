// Preloaded into a process, this sets its machine's clock ahead by CLOCK_AHEAD_S.
const RealDate = Date;
const now = () => RealDate.now() + 1000 * Number(process.env.CLOCK_AHEAD_S);

globalThis.Date = new Proxy(RealDate, {
  construct: (target, given, newTarget) => Reflect.construct(target, given.length > 0 ? given : [now()], newTarget),
  get: (target, name) => (name === 'now' ? now : target[name]),
});
