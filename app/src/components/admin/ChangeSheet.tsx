/** Every change that can move a wall is previewed here, and applied only as it was previewed. */
import { applyChanges, previewChanges, type AdminChange } from '@bulkhead/protocol/adminChanges';
import { separationConflict, type SeparationConflict } from '@bulkhead/protocol/adminValues';
import { isRefusal } from '@bulkhead/protocol/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useAttempt } from '../../hooks/useAttempt';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { describeError } from '../../utils/errors';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { LoadingState } from '../States';
import { Text } from '../Text';
import { Impact, RightsLost } from './Impact';
import { NamedPeople } from './NamedPeople';
import type { Proposal } from './proposals';

function conflictIn(error: unknown): SeparationConflict | undefined {
  if (!isRefusal(error, 'in_separated_groups')) return undefined;
  return separationConflict.safeParse(error.details).data;
}

/** Takes all who are joining a group out of those separated from it, since a refusal names only some. */
function movesFor(changes: AdminChange[], { people }: SeparationConflict): AdminChange[] {
  const joining = changes.find(({ type }) => type === 'group.assign');
  if (!joining || !('userIds' in joining)) return [];
  const otherSides = new Set(people.flatMap(({ groups }) => groups.map(({ id }) => id)));
  otherSides.delete(joining.groupId);
  return [...otherSides].map((groupId) => ({ ...joining, type: 'group.unassign', groupId }));
}

function Conflict({ conflict }: { conflict: SeparationConflict }): ReactElement {
  const { t } = useTranslation();
  return (
    <NamedPeople
      title={t('admin.preview.conflict.title')}
      total={conflict.total}
      lines={conflict.people.map(({ id, displayName, groups: [first, second] }) => ({
        key: id + first.id + second.id,
        name: displayName,
        text: t('admin.pair', { first: first.name, second: second.name }),
      }))}
    />
  );
}

function ChangeSheet(props: Proposal & { onClose: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { api } = useEngine();
  const toast = useToast();
  const [changes, setChanges] = useState(props.changes);
  const [stale, setStale] = useState(false);
  // Not a query: a refetch behind the admin's back would swap what they are agreeing to.
  const preview = useAttempt(() => api.call(previewChanges, { body: { changes } }));
  const apply = useEndpointMutation(applyChanges);
  const confirm = useAction(async (expectedVersion: number) => {
    try {
      await apply.mutateAsync({ body: { changes, expectedVersion } });
    } catch (error) {
      if (!isRefusal(error, 'stale_preview')) throw error;
      setStale(true);
      return preview.retry();
    }
    toast.done(props.done);
    props.onClose();
    props.onApplied?.();
  });

  const { data, error } = preview;
  const failed = error !== undefined;
  const conflict = conflictIn(error);
  const moves = conflict ? movesFor(changes, conflict) : [];
  const move = (): void => {
    setChanges([...moves, ...changes]);
    preview.retry();
  };
  const footer = (
    <>
      {data && (
        <Button
          kind={props.danger || data.lost.pairs > 0 ? 'danger' : 'primary'}
          label={props.confirmLabel}
          busy={confirm.busy}
          onPress={() => confirm.run(data.version)}
        />
      )}
      {moves.length > 0 && <Button label={t('admin.preview.conflict.move')} onPress={move} />}
      {failed && !conflict && (
        <Button kind="secondary" label={t('common.retry')} onPress={preview.retry} />
      )}
      <Button kind="plain" label={t('common.cancel')} onPress={props.onClose} />
    </>
  );

  return (
    <Sheet title={props.title} onClose={props.onClose} footer={footer}>
      <View style={tw`gap-3 px-5 pb-3`}>
        <Text color="muted">{props.text}</Text>
        {changes !== props.changes && <Banner text={t('admin.preview.conflict.moved')} />}
        {stale && <Banner tone="warning" icon={RefreshCw} text={t('admin.preview.stale')} />}
        {failed && <Banner tone="danger" icon={CircleAlert} text={describeError(error)} />}
        {conflict && moves.length === 0 && <Text>{t('admin.preview.conflict.remedy')}</Text>}
      </View>
      {conflict && <Conflict conflict={conflict} />}
      {data && (props.keepsReach ? <RightsLost preview={data} /> : <Impact preview={data} />)}
      {!data && !failed && <LoadingState onRetry={preview.retry} />}
    </Sheet>
  );
}

export type Propose = (proposal: Proposal) => void;

/** Render `sheet`, and call `propose` to open it. */
export function useProposal(): { sheet: ReactElement | null; propose: Propose } {
  const [proposal, propose] = useState<Proposal | null>(null);
  return {
    sheet: proposal && <ChangeSheet {...proposal} onClose={() => propose(null)} />,
    propose,
  };
}
