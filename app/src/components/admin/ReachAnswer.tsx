import type { ReachReport } from '@bulkhead/protocol/adminGroups';
import type { ReachVerdict } from '@bulkhead/protocol/reach';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Check from 'lucide-react-native/icons/check';
import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { t as translate } from '../../translations';
import { Avatar } from '../Avatar';
import { Tag } from '../Badge';
import { IconDisc, inkOf, type Glyph, type Tone } from '../Icon';
import { Row } from '../Row';
import { Section } from '../Section';
import { Text } from '../Text';
import { exactTime, groupsText, STATUS_TONES } from './wording';

const LOOKS: Record<ReachVerdict, { glyph: Glyph; tone: Tone }> = {
  reach: { glyph: Check, tone: 'success' },
  separated: { glyph: BrickWall, tone: 'danger' },
  no_shared_group: { glyph: Unlink, tone: 'danger' },
  not_active: { glyph: UserX, tone: 'warning' },
};

/** Worded without a tense, so that they hold for now and for the past. */
function reasonsOf({ verdict, first, second, sharedGroups, separations }: ReachReport): string[] {
  const ordinary = sharedGroups.filter(({ kind }) => kind === 'ordinary');
  const announcement = sharedGroups.filter(({ kind }) => kind === 'announcement');
  const shared = verdict === 'reach' ? 'shared' : 'sharedInVain';
  return [
    ...[first, second].flatMap(({ displayName: name, status }) =>
      status === 'active' ? [] : [translate(`admin.reach.why.${status ?? 'absent'}`, { name })],
    ),
    ...separations.map(([a, b]) =>
      translate('admin.reach.why.separated', { first: a.name, second: b.name }),
    ),
    ordinary.length > 0
      ? translate(`admin.reach.why.${shared}`, { groups: groupsText(ordinary) })
      : translate('admin.reach.why.nothingShared'),
    ...(announcement.length > 0
      ? [translate('admin.reach.why.announcement', { groups: groupsText(announcement) })]
      : []),
    ...[first, second]
      .filter(({ mayBroadcastToOther }) => mayBroadcastToOther)
      .map(({ displayName: name }) => translate('admin.reach.why.broadcasts', { name })),
  ];
}

interface Props {
  report: ReachReport;
  past: boolean;
  onAskAt: (at: number | undefined) => void;
}

export function ReachAnswer({ report, past, onAskAt }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { verdict, first, second, history, at } = report;
  const look = LOOKS[verdict];
  const answer = verdict === 'reach' ? 'yes' : 'no';
  return (
    <>
      <View
        testID="verdict"
        aria-live="polite"
        style={tw`mx-3 mt-4 flex-row gap-3 rounded-2xl p-4 bg-${look.tone}-tint`}
      >
        <IconDisc {...look} size={48} />
        <View style={tw`flex-1 gap-1`}>
          <Text role="heading" variant="title" color={inkOf(look.tone)}>
            {t(`admin.reach.${past ? 'then' : 'now'}.${answer}`)}
          </Text>
          {reasonsOf(report).map((reason) => (
            <Text key={reason}>{reason}</Text>
          ))}
          <Text variant="hint" color="muted">
            {t('admin.reach.asOf', { when: exactTime(at) })}
          </Text>
        </View>
      </View>
      <Section title={t(past ? 'admin.reach.then.groups' : 'admin.reach.now.groups')}>
        {[first, second].map(({ id, displayName, groups, status }) => (
          <Row
            key={id}
            label={displayName}
            hint={groupsText(groups) || t('admin.member.noGroups')}
            leading={<Avatar name={displayName} size={36} />}
            trailing={
              status && <Tag label={t(`admin.status.${status}`)} tone={STATUS_TONES[status]} />
            }
          />
        ))}
      </Section>
      <Section title={t('admin.reach.history')} note={t('admin.reach.historyNote')}>
        {[...history].reverse().map(({ since, until, verdict: then }) => (
          <Row
            key={since}
            label={t(`admin.reach.verdicts.${then}`)}
            hint={
              until === null
                ? t('admin.reach.since', { since: exactTime(since) })
                : t('admin.reach.between', { since: exactTime(since), until: exactTime(until) })
            }
            leading={<IconDisc {...LOOKS[then]} />}
            trailing={
              since <= at && at < (until ?? Infinity) ? (
                <Tag label={t('admin.reach.shown')} />
              ) : undefined
            }
            onPress={() => onAskAt(until === null ? undefined : until - 1)}
          />
        ))}
      </Section>
    </>
  );
}
