import { verifyAudit, type AuditEntry, type AuditPerson } from '@bulkhead/protocol/adminAudit';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEngine } from '../../context/EngineContext';
import { useAttempt } from '../../hooks/useAttempt';
import { someOf } from '../../utils/phrases';
import { Banner } from '../Banner';
import { Loaded } from '../Loaded';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { actionText, actorText, detailText, personText } from './auditWording';
import { CopyButton, Fact } from './Fact';
import { exactTime, groupsText } from './wording';

const withEmail = (person: AuditPerson): string =>
  person.email ? `${personText(person)} (${person.email})` : personText(person);

export function EntrySheet(props: { entry: AuditEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.audit.entry' });
  const { entry, onClose } = props;
  const facts = [
    ['when', exactTime(entry.at)],
    ['actor', entry.actor ? withEmail(entry.actor) : actorText(entry)],
    ['people', someOf(entry.people.map(withEmail), entry.peopleTotal)],
    ['groups', groupsText(entry.groups)],
    ['detail', detailText(entry.detail)],
    ['sequence', String(entry.sequence)],
    ['hash', entry.hash],
  ] as const;
  return (
    <Sheet title={actionText(entry.action)} layout="form" onClose={onClose}>
      {facts.map(
        ([name, value]) => value !== '' && <Fact key={name} label={t(name)} value={value} />,
      )}
    </Sheet>
  );
}

export function VerificationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.audit.verification' });
  const { api } = useEngine();
  // Not a query, whose cache could show an earlier verdict.
  const { data, error, retry } = useAttempt(() => api.call(verifyAudit, {}));
  return (
    <Sheet title={t('title')} layout="form" onClose={onClose}>
      <Loaded query={{ data, error, isFetching: false, refetch: retry }}>
        {({ entries, head, fault }) =>
          fault ? (
            <>
              <Banner tone="danger" icon={ShieldAlert} text={t('broken', fault)} />
              <Fact label={t('cause')} value={fault.message} />
            </>
          ) : (
            <>
              <Banner tone="success" icon={ShieldCheck} text={t('intact', { count: entries })} />
              {head !== null && (
                <>
                  <Fact label={t('head')} value={head} />
                  <Text color="muted">{t('keepHead')}</Text>
                  <CopyButton label={t('copy')} text={head} />
                </>
              )}
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
