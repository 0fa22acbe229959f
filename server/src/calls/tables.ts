import { required, type SchemaTools } from '../database/columns.ts';

export interface CallTables {
  /** Exists only while the call does, so that every node and a restarted server share it. */
  liveCalls: { workspaceId: string; id: string; dueAt: number; call: string };
  /** Finds a person's live calls. `deviceId` is set while they have joined. */
  liveCallSeats: { workspaceId: string; userId: string; callId: string; deviceId: string | null };
  callHistory: {
    workspaceId: string;
    userId: string;
    callId: string;
    savedAt: number;
    record: string;
  };
}

export async function createCallTables({ schema }: SchemaTools): Promise<void> {
  await schema
    .createTable('liveCalls')
    .addColumn('workspaceId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('call', 'text', required)
    .addPrimaryKeyConstraint('liveCallsKey', ['workspaceId', 'id'])
    .execute();
  await schema
    .createTable('liveCallSeats')
    .addColumn('workspaceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('callId', 'text', required)
    .addColumn('deviceId', 'text')
    .addPrimaryKeyConstraint('liveCallSeatsKey', ['workspaceId', 'userId', 'callId'])
    .execute();
  await schema
    .createTable('callHistory')
    .addColumn('workspaceId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('callId', 'text', required)
    .addColumn('savedAt', 'bigint', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('callHistoryKey', ['workspaceId', 'userId', 'callId'])
    .execute();
}
