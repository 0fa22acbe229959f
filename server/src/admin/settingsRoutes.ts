import { updateBranding, updatePolicy } from '@bulkhead/protocol/adminSettings';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_LOGO_BYTES, MAX_LOGO_PIXELS_PER_SIDE } from '@bulkhead/protocol/limits/admin';
import { imageDimensionsFromData } from 'image-dimensions';
import { route, type Route } from '../http/route.ts';
import { setBranding, type Logo } from '../workspaces/branding.ts';
import { describeWorkspace, workspaceById } from '../workspaces/workspaces.ts';
import { asAdmin } from './adminWrite.ts';

/** The type comes from the bytes. SVG is left out because it can carry scripts. */
function checkedLogo(image: Uint8Array): Logo {
  const found = imageDimensionsFromData(image);
  if (found?.type !== 'png' && found?.type !== 'jpeg') {
    throw new Refusal('invalid_logo', 'The logo must be a PNG or JPEG image');
  }
  if ([found.width, found.height].some((side) => side < 1 || side > MAX_LOGO_PIXELS_PER_SIDE)) {
    throw new Refusal('invalid_logo', `A logo can be ${MAX_LOGO_PIXELS_PER_SIDE} pixels a side`);
  }
  return { contentType: `image/${found.type}`, image };
}

export const settingsRoutes: Route[] = [
  route(updatePolicy, 'admin', ({ services, caller, body }) =>
    asAdmin(services, caller, async ({ organisation, change }) => {
      const policy = { ...organisation.policy, ...body };
      await change([{ type: 'policy.set', policy }]);
      return policy;
    }),
  ),

  route(
    updateBranding,
    'admin',
    ({ services, caller, body: { logo, ...fields } }) => {
      const checked = logo && checkedLogo(logo);
      return asAdmin(services, caller, async ({ write, change, audit }) => {
        await setBranding(write, { ...fields, logo: checked });
        await change([{ type: 'settings.touch' }]);
        const logoDetail = logo !== undefined && { logo: logo ? 'replaced' : 'removed' };
        await audit({ action: 'branding.update', detail: { ...fields, ...logoDetail } });
        return describeWorkspace(services.config, await workspaceById(write.db, write.workspaceId));
      });
    },
    { bodyLimit: 2 * MAX_LOGO_BYTES },
  ),
];
