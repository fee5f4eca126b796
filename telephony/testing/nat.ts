import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

let made = 0;

export interface NatOptions {
  /** Whether it passes on what arrives unasked. Otherwise only traffic from inside opens a way back. */
  forwardsPorts: boolean;
  /** How soon it forgets a silent UDP mapping. */
  forgetsAfterSeconds?: number;
}

/** It lasts until it is closed, or this process ends. `enter` goes before a command that is to run in it. */
async function newNamespace() {
  const holder = spawn('unshare', ['--net', 'sh', '-c', 'ip link set lo up && echo ready && exec cat']);
  await once(holder.stdout, 'data');
  return { pid: holder.pid, enter: ['nsenter', `--net=/proc/${holder.pid}/ns/net`], close: () => holder.stdin.end() };
}

function runScript(enter: string[], script: string) {
  const [program = '', ...args] = [...enter, 'sh', '-ec', script];
  return promisify(execFile)(program, args);
}

/** The kernel's own NAT, between the test's namespace, where the carrier is, and a private network for Asterisk. */
export async function startNat({ forwardsPorts, forgetsAfterSeconds = 30 }: NatOptions) {
  const index = made++;
  const [publicHost, carrierHost, privateHost] = [
    `198.51.100.${4 * index + 1}`,
    `198.51.100.${4 * index + 2}`,
    '10.0.0.2',
  ];
  const [nat, inside] = await Promise.all([newNamespace(), newNamespace()]);
  await runScript(
    [],
    `ip link add nat${index} type veth peer name outside netns ${nat.pid}
    ip address add ${carrierHost}/30 dev nat${index}
    ip link set nat${index} up`,
  );
  await runScript(
    nat.enter,
    `ip link add inside type veth peer name uplink netns ${inside.pid}
    ip address add ${publicHost}/30 dev outside
    ip address add 10.0.0.1/24 dev inside
    ip link set outside up
    ip link set inside up
    cd /proc/sys/net
    echo 1 > ipv4/ip_forward
    echo ${forgetsAfterSeconds} | tee netfilter/nf_conntrack_udp_timeout netfilter/nf_conntrack_udp_timeout_stream
    echo 'table ip nat {
      chain leaving { type nat hook postrouting priority srcnat; oifname outside masquerade; }
      chain arriving { type nat hook prerouting priority dstnat; ${forwardsPorts ? `iifname outside dnat to ${privateHost};` : ''} }
      chain unasked { type filter hook input priority filter; policy drop; }
    }' | nft -f -`,
  );
  await runScript(
    inside.enter,
    `ip address add ${privateHost}/24 dev uplink
    ip link set uplink up
    ip route add default via 10.0.0.1`,
  );
  return {
    publicHost,
    carrierHost,
    privateHost,
    enter: inside.enter,
    close: () => [nat, inside].forEach((each) => each.close()),
  };
}
