export interface Invitation {
  workspace: string;
  invite: string;
  /** The server that the link names. Null for a link in the app's own scheme. */
  origin: string | null;
}

const JOIN_LINK = /^(?:(https?:\/\/[^#?]+)\/|[a-z][\w+.-]*:\/\/)join\/?#(.+)$/i;

/** Reads `…/join#workspace=CODE&invite=SECRET`. Null for any other text. */
export function readInviteLink(text: string): Invitation | null {
  const [, origin = null, fragment = ''] = JOIN_LINK.exec(text.trim()) ?? [];
  const field = (name: string): string | undefined =>
    new RegExp(`(?:^|&)${name}=([\\w-]+)`).exec(fragment)?.[1];
  const workspace = field('workspace');
  const invite = field('invite');
  return workspace && invite ? { workspace: workspace.toLowerCase(), invite, origin } : null;
}
