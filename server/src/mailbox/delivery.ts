/** Connects mailboxes to the sessions on this node. */
import type { Write } from '../database/write.ts';
import type { Services } from '../services.ts';
import type { Session } from '../socket/session.ts';
import type { Sessions } from '../socket/sessions.ts';
import { dropSomeMail } from './dropping.ts';
import { type FeedContext, MailFeed, WakeFeed } from './feed.ts';
import { MAIL_POSTED, MAIL_WAITING, type Posting } from './post.ts';
import type { Routing } from './routing.ts';

export class Delivery {
  readonly #sessions: Sessions;
  readonly #context: FeedContext;
  /** Per workspace: where this node's own last posting ended, and how often the next did not follow on. */
  readonly #runs = new Map<string, { end: number; generation: number }>();

  constructor(
    { database, clock, log }: Pick<Services, 'database' | 'clock' | 'log'>,
    sessions: Sessions,
    routing: Routing,
  ) {
    this.#sessions = sessions;
    this.#context = {
      database,
      clock,
      log,
      generationOf: (workspaceId) => this.#runs.get(workspaceId)?.generation ?? 0,
      async dropExpired({ caller: { workspaceId, deviceId } }) {
        await database.write(workspaceId, (write) =>
          dropSomeMail(
            write,
            routing,
            (row) => row.and([row('deviceId', '=', deviceId), row('dropAt', '<=', write.now)]),
            'expired',
          ),
        );
      },
    };
    database.bus.subscribe(MAIL_POSTED, (posting) => this.#offer(posting));
    database.bus.subscribe(MAIL_WAITING, (deviceIds) => {
      for (const session of sessions.in({ deviceIds })) session.feed?.refresh();
    });
    database.bus.onGap(() => {
      for (const workspaceId of sessions.workspaceIds) {
        for (const session of sessions.in({ workspaceId })) session.feed?.refresh();
      }
    });
  }

  start(session: Session): void {
    session.feed = new (session.mode === 'full' ? MailFeed : WakeFeed)(session, this.#context);
    session.feed.refresh();
  }

  /** Ask before the job posts anything. It tells which devices would be sent its mail at once. */
  listenersFor({ workspaceId, counters }: Write): (deviceId: string) => boolean {
    const run = this.#runs.get(workspaceId);
    if (run?.end !== counters.sequence) return () => false;
    return (deviceId) => {
      const feed = this.#sessions.of(deviceId)?.feed;
      return feed instanceof MailFeed && feed.isListening(run.generation);
    };
  }

  #offer({ workspaceId, from, to, rows }: Posting): void {
    const last = this.#runs.get(workspaceId) ?? { end: 0, generation: 0 };
    const generation = last.end === from ? last.generation : last.generation + 1;
    this.#runs.set(workspaceId, { end: to, generation });
    for (const row of rows) {
      this.#sessions.of(row.deviceId)?.feed?.offer(row, generation);
      this.#sessions.of(row.deviceId, 'wake')?.feed?.offer(row, generation);
    }
  }
}
