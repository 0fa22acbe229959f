import { createHash } from 'node:crypto';
import type { Queries } from '../database/schema.ts';
import type { Write } from '../database/write.ts';
import type { Brand } from '../mail/letters.ts';
import { workspaceById } from './workspaces.ts';

export type Logo = NonNullable<Brand['logo']>;

/** What is left out stays as it is. A null logo removes the logo. */
export async function setBranding(
  { db, workspaceId }: Write,
  { logo, name, primaryColor }: { name?: string; primaryColor?: string; logo?: Logo | null },
): Promise<void> {
  if (logo !== undefined) {
    await db.deleteFrom('logos').where('workspaceId', '=', workspaceId).execute();
  }
  if (logo) {
    const { contentType, image } = logo;
    await db.insertInto('logos').values({ workspaceId, contentType, image }).execute();
  }
  const logoHash = logo && createHash('sha256').update(logo.image).digest('hex').slice(0, 16);
  await db
    .updateTable('workspaces')
    .set({ id: workspaceId, name, primaryColor, logoHash })
    .where('id', '=', workspaceId)
    .execute();
}

export async function readLogo(db: Queries, workspaceId: string): Promise<Logo | null> {
  const logo = await db
    .selectFrom('logos')
    .select(['contentType', 'image'])
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirst();
  return logo ?? null;
}

export async function readBrand(db: Queries, workspaceId: string): Promise<Brand> {
  return { ...(await workspaceById(db, workspaceId)), logo: await readLogo(db, workspaceId) };
}
