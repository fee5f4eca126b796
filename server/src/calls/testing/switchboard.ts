import type { Party } from '@moto/contract/jobs';
import { HOUR } from '@moto/contract/policy';
import { expect } from 'vitest';
import { Problem } from '../../platform/problem';
import type { TestServer } from '../../testing/server';
import { callAboutJob } from '../requests';
import { whoRings } from './calling';
import type { Parties, Person } from './crowd';

export interface ModelJob extends Parties {
  id: string;
  lines: Line[];
}

/** Two people who were given a number for each other. */
export interface Line {
  sides: [Party, Party];
  people: [Person, Person];
  number: string;
  endsAt: number;
}

/** What people have been promised, kept apart from the server's tables. Every request and call is held against it. */
export class Switchboard {
  readonly seen = { sessions: 0, reused: 0, exhausted: 0, connected: 0, redialsRefused: 0, strangersRefused: 0 };
  private readonly lastLine = new Map<string, Line>();

  constructor(private readonly server: TestServer) {}

  private get now() {
    return this.server.s.clock.now().getTime();
  }

  private lineOf = (person: Person, number: string) => this.lastLine.get(person.phone + number);

  private isFree = (person: Person, number: string) =>
    (this.lineOf(person, number)?.endsAt ?? 0) <= this.now - 2 * HOUR;

  /** Taps Call. Gives no line when the pool is exhausted. */
  async request(job: ModelJob, sides: [Party, Party], endsAt: number) {
    const people = sides.map((side) => job[side]) as Line['people'];
    const session = await callAboutJob(this.server.s, people[0].id, job.id, sides[1]).catch((error: unknown) => {
      if (!(error instanceof Problem) || error.code !== 'no_free_number') throw error;
    });
    return this.note(job, sides, people, session?.proxyNumber, endsAt);
  }

  private note(
    job: ModelJob,
    sides: Line['sides'],
    people: Line['people'],
    number: string | undefined,
    endsAt: number,
  ) {
    if (!number) {
      this.seen.exhausted++;
      return undefined;
    }
    const known = job.lines.find((line) => line.endsAt > this.now && sides.every((side) => line.sides.includes(side)));
    if (known) {
      expect(number, 'asking again gives the same number').toBe(known.number);
      return known;
    }
    const line = { sides, people, number, endsAt };
    for (const person of people) {
      expect(this.isFree(person, number), 'a number is neither in use nor resting').toBe(true);
      if (this.lineOf(person, number)) this.seen.reused++;
      this.lastLine.set(person.phone + number, line);
    }
    job.lines.push(line);
    this.seen.sessions++;
    return line;
  }

  async dial(caller: Person, number: string) {
    const line = this.lineOf(caller, number);
    const rung = await whoRings(this.server, caller.phone, number);
    if (!line || line.endsAt <= this.now) {
      expect(rung).toBe('no-session');
      this.seen[line ? 'redialsRefused' : 'strangersRefused']++;
    } else {
      expect(rung).toBe(line.people.find((person) => person !== caller)!.phone);
      this.seen.connected++;
    }
  }
}
