/** The workspace's public look, kept outside the sealed store for the screens that come before it opens. */
import { workspace, type Workspace } from '@bulkhead/protocol/workspace';
import { settings } from './platform/settings';

const SETTING = 'brand';
const brand = workspace.pick({ name: true, logoUrl: true, primaryColor: true });

export type Brand = Pick<Workspace, keyof typeof brand.shape>;

export function rememberedBrand(): Brand | null {
  return brand.safeParse(JSON.parse(settings.getString(SETTING) ?? 'null')).data ?? null;
}

export function rememberBrand(current: Brand | null): void {
  settings.set(SETTING, JSON.stringify(current && brand.parse(current)));
}
