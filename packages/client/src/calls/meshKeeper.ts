/** Makes the real mesh match the links that the machine wants, and reports back what it does. */
import type { RelayAccess } from '@bulkhead/protocol/relay';
import type { CallHost } from '../callHost.ts';
import { wantedLinks, type WantedLink } from './machine/links.ts';
import type { MachineEvent, MachineState, Session } from './machine/state.ts';
import type { CallMedia, Mesh } from './media/index.ts';

interface OpenMesh {
  mesh: Mesh;
  challenge: string;
  relay: RelayAccess;
  links: Map<string, WantedLink>;
  muted: boolean;
  held: boolean;
}

export class MeshKeeper {
  readonly #host: CallHost;
  readonly #media: CallMedia;
  readonly #dispatch: (event: MachineEvent) => void;
  #open: OpenMesh | null = null;

  constructor(host: CallHost, media: CallMedia, dispatch: (event: MachineEvent) => void) {
    this.#host = host;
    this.#media = media;
    this.#dispatch = dispatch;
  }

  follow(state: MachineState): void {
    const { session } = state;
    if (this.#open?.challenge !== session?.challenge) this.close();
    if (!session?.relay) return;
    const open = (this.#open ??= this.#create(session, session.relay));
    const { mesh } = open;
    if (open.muted !== session.muted) mesh.setMuted((open.muted = session.muted));
    if (open.held !== session.held) mesh.setHeld((open.held = session.held));
    if (open.relay !== session.relay) mesh.resume((open.relay = session.relay));

    const wanted = wantedLinks(state, this.#host.me.userId);
    const before = open.links;
    open.links = new Map(wanted.map((link) => [link.deviceId, link]));
    for (const [deviceId, { identity }] of before) {
      if (open.links.get(deviceId)?.identity === identity) continue;
      mesh.disconnect(deviceId);
      before.delete(deviceId);
    }
    for (const { deviceId, audio } of wanted) {
      if (!before.has(deviceId)) mesh.connect(deviceId);
      if (audio && !before.get(deviceId)?.audio) mesh.startAudio(deviceId);
    }
  }

  deliver(deviceId: string, body: string): void {
    this.#open?.mesh.receive(deviceId, body);
  }

  close(): void {
    this.#open?.mesh.close();
    this.#open = null;
  }

  #create({ challenge }: Session, relay: RelayAccess): OpenMesh {
    const mesh = this.#media.createMesh({
      selfDeviceId: this.#host.me.deviceId,
      relay,
      onSignal: (deviceId, body) => {
        const identity = this.#open?.links.get(deviceId)?.identity;
        if (identity) this.#dispatch({ type: 'link_signal', identity, body });
      },
      onLinks: (links) => this.#dispatch({ type: 'links', links }),
      onNetworkLost: () => this.#host.probeConnection(),
      onMicrophoneFailed: () => this.#dispatch({ type: 'microphone_failed' }),
    });
    return { mesh, challenge, relay, links: new Map(), muted: false, held: false };
  }
}
