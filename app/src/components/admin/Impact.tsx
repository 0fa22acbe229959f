import type { ChangePreview, ReachShift } from '@bulkhead/protocol/adminChanges';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Banner } from '../Banner';
import { Text } from '../Text';
import { Figures } from './Figures';
import { NamedPeople } from './NamedPeople';
import { peopleText } from './wording';

function Shift({ kind, shift }: { kind: 'lost' | 'gained'; shift: ReachShift }): ReactElement {
  const { t } = useTranslation();
  return (
    <NamedPeople
      title={t(`admin.preview.${kind}.title`)}
      total={shift.peopleTotal}
      lines={[...shift.people]
        .sort((a, b) => a.displayName.localeCompare(b.displayName))
        .map(({ id, displayName, others, othersTotal }) => ({
          key: id,
          name: displayName,
          text: t(`admin.preview.${kind}.line`, { people: peopleText(others, othersTotal) }),
        }))}
    />
  );
}

export function RightsLost({ preview }: { preview: ChangePreview }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.preview' });
  const rights = preview.broadcastRightsLost;
  return (
    <NamedPeople
      title={t('rights.title')}
      total={rights.total}
      lines={rights.rights.map(({ person, group }) => ({
        key: person.id + group.id,
        name: person.displayName,
        text: t('rights.line', { group: group.name }),
      }))}
    />
  );
}

/** What a change would cut and open: first the totals, then who loses and gains whom. */
export function Impact({ preview }: { preview: ChangePreview }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.preview' });
  const { lost, gained } = preview;
  const figures = (['directChats', 'groupChats', 'calls', 'envelopes'] as const).map((name) => ({
    count: preview[name],
    label: t(name),
  }));
  return (
    <View>
      <View style={tw`gap-2 px-5`}>
        {lost.pairs > 0 ? (
          <Banner tone="danger" icon={Unlink} text={t('lost.pairs', { count: lost.pairs })} />
        ) : (
          lost.exact && <Banner tone="success" icon={CircleCheck} text={t('nobodyLoses')} />
        )}
        {gained.pairs > 0 && (
          <Banner tone="warning" icon={Link} text={t('gained.pairs', { count: gained.pairs })} />
        )}
        {!(lost.exact && gained.exact) && <Banner text={t('minimums')} />}
        {(lost.pairs > 0 || figures.some(({ count }) => count > 0)) && (
          <Figures tone="danger" figures={figures} />
        )}
        <Text variant="hint" color="muted">
          {t('activeOnly')}
        </Text>
      </View>
      <Shift kind="lost" shift={lost} />
      <Shift kind="gained" shift={gained} />
      <RightsLost preview={preview} />
    </View>
  );
}
