/** Policies and workspaces that many tests start from. */

/** Previews show, and no watermark covers the screen. */
export const OPEN_POLICY = { notificationPreview: true, screenshotBlock: false };

export const PAIR = { groups: { Litigation: ['alice', 'bob'] }, policy: OPEN_POLICY } as const;
