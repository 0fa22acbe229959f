/** "Can these two reach each other, and why?", answered by the functions that enforce it. */
import type { ReachReport } from '@bulkhead/protocol/adminGroups';
import type { GroupWithKind } from '@bulkhead/protocol/adminValues';
import { explainReach } from '@bulkhead/protocol/reach';
import { known } from '../walls/gate.ts';
import type { PairHistory } from '../walls/history.ts';
import type { Person } from '../walls/organisation.ts';
import { personLabel } from './views.ts';

function periods(history: PairHistory, a: Person, b: Person): ReachReport['history'] {
  const found: ReachReport['history'] = [];
  history.replay(Infinity, (since, facts) => {
    const { verdict } = explainReach(facts, a.id, b.id);
    const last = found.at(-1);
    if (last?.verdict === verdict) return;
    if (last) last.until = since;
    found.push({ since, until: null, verdict });
  });
  return found;
}

export function reachReport(history: PairHistory, a: Person, b: Person, at: number): ReachReport {
  const facts = history.replay(at);
  const explanation = explainReach(facts, a.id, b.id);
  const group = (id: string): GroupWithKind => known(history.groups.get(id));
  const named = (ids: Iterable<string> = []): GroupWithKind[] =>
    [...ids].map(group).sort((x, y) => x.name.localeCompare(y.name));
  const side = (person: Person, mayBroadcastToOther: boolean): ReachReport['first'] => ({
    ...personLabel(person),
    status: facts.people.get(person.id)?.status ?? null,
    groups: named(facts.people.get(person.id)?.groupIds),
    mayBroadcastToOther,
  });
  return {
    at,
    verdict: explanation.verdict,
    first: side(a, explanation.firstMayBroadcast),
    second: side(b, explanation.secondMayBroadcast),
    sharedGroups: named(explanation.sharedGroupIds),
    separations: explanation.separations.map(([ours, theirs]) => [group(ours), group(theirs)]),
    history: periods(history, a, b),
  };
}
