import { MAX_ONE_TIME_PREKEYS, MAX_PREKEY_BYTES } from '@bulkhead/protocol/limits/messages';
import {
  claimPrekeys,
  getPersonKeys,
  lookUpPeople,
  uploadPrekeys,
} from '@bulkhead/protocol/people';
import { type Route, route } from '../http/route.ts';
import { writeAs } from '../socket/handler.ts';
import { known } from '../walls/gate.ts';
import { keysOfPeople } from './people.ts';
import { claimPrekeysOf, storePrekeys } from './prekeys.ts';

/** A full stock and a fallback, in base64 with their ids. */
const UPLOAD_BYTES = (MAX_ONE_TIME_PREKEYS + 1) * MAX_PREKEY_BYTES * 1.5;

export const keyRoutes: Route[] = [
  route(getPersonKeys, 'member', async ({ params, caller, services }) =>
    known((await keysOfPeople(services, caller, [params.userId]))[0]),
  ),

  route(lookUpPeople, 'member', async ({ body, caller, services }) => ({
    people: await keysOfPeople(services, caller, body.userIds),
  })),

  route(
    uploadPrekeys,
    'enrolling',
    (call) =>
      writeAs(call, async (write) => ({
        oneTimeCount: await storePrekeys(
          write,
          call.services.messaging.routing,
          call.caller,
          call.body,
        ),
      })),
    { bodyLimit: UPLOAD_BYTES },
  ),

  route(claimPrekeys, 'member', (call) =>
    writeAs(call, async (write, organisation) => ({
      prekeys: await claimPrekeysOf(write, organisation, call.caller.userId, call.body.deviceIds),
    })),
  ),
];
