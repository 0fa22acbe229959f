import { getReachReport } from '@bulkhead/protocol/adminGroups';
import type { PersonLabel } from '@bulkhead/protocol/adminValues';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentSheet } from '../../components/admin/dateSheets';
import { MemberSheet } from '../../components/admin/pickers';
import { ReachAnswer } from '../../components/admin/ReachAnswer';
import { exactTime } from '../../components/admin/wording';
import { Avatar } from '../../components/Avatar';
import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { useEndpoint } from '../../hooks/useEndpoint';
import type { AdminScreenProps } from './routes';

const SIDES = ['first', 'second'] as const;
type Side = (typeof SIDES)[number];

export function ReachScreen({ route: { params } }: AdminScreenProps<'AdminReach'>): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const [pair, setPair] = useState<Partial<Record<Side, PersonLabel>>>(params ?? {});
  const [at, setAt] = useState<number>();
  const [choosing, setChoosing] = useState<Side | 'time' | null>(null);
  const close = (): void => setChoosing(null);
  const [firstId = '', secondId = ''] = SIDES.map((side) => pair[side]?.id);
  const enabled = firstId !== '' && secondId !== '';
  const report = useEndpoint(getReachReport, { query: { firstId, secondId, at } }, { enabled });
  return (
    <Screen title={t('home.links.AdminReach.label')} layout="sections">
      <Section>
        {SIDES.map((side) => {
          const person = pair[side];
          return (
            <Row
              key={side}
              label={person?.displayName ?? t(`reach.${side}`)}
              hint={person?.email}
              leading={
                person ? (
                  <Avatar name={person.displayName} size={36} />
                ) : (
                  <IconDisc glyph={UserSearch} />
                )
              }
              onPress={() => setChoosing(side)}
            />
          );
        })}
        <Row
          label={t('dates.when')}
          hint={at === undefined ? t('dates.now') : exactTime(at)}
          leading={<IconDisc glyph={CalendarClock} />}
          onPress={() => setChoosing('time')}
        />
      </Section>
      {enabled ? (
        <Loaded query={report}>
          {(data) => <ReachAnswer report={data} past={at !== undefined} onAskAt={setAt} />}
        </Loaded>
      ) : (
        <EmptyState icon={ArrowLeftRight} title={t('reach.question')} text={t('reach.howTo')} />
      )}
      {choosing === 'time' && <MomentSheet at={at} onChoose={setAt} onClose={close} />}
      {(choosing === 'first' || choosing === 'second') && (
        <MemberSheet
          title={t(`reach.${choosing}`)}
          filter={{ includeRemoved: true }}
          exceptIds={[choosing === 'first' ? secondId : firstId]}
          onPick={(person) => setPair({ ...pair, [choosing]: person })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
