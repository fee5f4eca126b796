import { afterAll, beforeAll, describe, test } from 'vitest';
import { startServer, type TestServer } from '../server/src/testing/server';
import { startBridge, type BridgeOptions } from './testing/bridge';
import { cannotCall, leaks, play, type FlowName } from './testing/flows';

const loading = (module: string) => ({
  'modules.conf': [['autoload = no', `autoload = no\nrequire = ${module}.so`]] as [string, string][],
});

interface Weakening {
  change: string;
  edits: BridgeOptions['edits'];
  flow: FlowName;
  leak: RegExp;
  trunk?: BridgeOptions;
}

const weakenings: Weakening[] = [
  {
    change: 'loading bridge_native_rtp, with no limit on the call',
    edits: { ...loading('bridge_native_rtp'), 'extensions.conf': [['S(${CUT(ANSWER,:,5)})', '']] },
    flow: 'the caller hangs up',
    leak: /\xbe\xde.{3}\+90/s,
  },
  {
    change: 'loading res_pjsip_messaging',
    edits: loading('res_pjsip_messaging'),
    flow: 'each sends a text, an update and a transfer',
    leak: /Ring me on/,
  },
  {
    change: 'loading res_pjsip_diversion with its defaults',
    edits: { ...loading('res_pjsip_diversion'), 'pjsip.conf': [['send_diversion = no', '']] },
    flow: 'the caller hangs up',
    leak: /^Diversion:/,
  },
  {
    change: 'trusting and sending identity, without Dial’s I',
    edits: {
      'pjsip.conf': [[/(?<=^(trust_id_inbound|trust_connected_line|send_connected_line|send_pai) = )no/gm, 'yes']],
      'extensions.conf': [[',iIr', ',ir']],
    },
    flow: 'the caller hangs up',
    leak: /^P-Asserted-Identity:/,
  },
  {
    change: 'dropping Dial’s i and r',
    edits: { 'extensions.conf': [[',iIr', ',I']] },
    flow: 'an announcement reads the number aloud',
    leak: /(\+90\d{10}){5}/,
  },
  {
    change: 'connecting before the callee presses 1',
    edits: { 'extensions.conf': [['U(accept^${ARG1})', '']] },
    flow: 'a voicemail reads the number aloud',
    leak: /(\+90\d{10}){5}/,
  },
  {
    change: 'connecting before the callee presses 1, under SRTP',
    edits: { 'extensions.conf': [['U(accept^${ARG1})', '']] },
    flow: 'a voicemail reads the number aloud',
    leak: /(\+90\d{10}){5}/,
    trunk: { transport: 'tls', srtp: true },
  },
];

/** The same flows and the same check as in privacy.test.ts, which is thereby shown to be able to fail. */
describe.skipIf(cannotCall)('a number leaks after', () => {
  let server: TestServer;
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.close());

  for (const { change, edits, flow, leak, trunk } of weakenings) {
    test.concurrent(change, async ({ expect, onTestFinished }) => {
      const bridge = await startBridge(server.s, { ...trunk, edits });
      onTestFinished(() => bridge.close());
      const { caller, callee } = await play(server, bridge.carrier, flow);
      expect(leaks(caller, callee)).toContainEqual(expect.stringMatching(leak));
    });
  }
});
