import type { ImportedMember, ImportError, ImportReport } from '@bulkhead/protocol/adminImport';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { firstOf } from '../../utils/phrases';
import { Avatar } from '../Avatar';
import { Tag } from '../Badge';
import { Banner } from '../Banner';
import { IconDisc } from '../Icon';
import { List } from '../PagedList';
import { Row } from '../Row';
import { Caption } from '../Section';
import { EmptyState } from '../States';
import { Text } from '../Text';
import { Figures } from './Figures';
import { Impact } from './Impact';

const NAMES_LISTED = 20;

const listed = (names: string[]): string => firstOf(names, NAMES_LISTED);

function Line({ line }: { line: ImportedMember | ImportError }): ReactElement {
  const { t } = useTranslation();
  if ('row' in line) {
    return (
      <Row
        label={line.message}
        hint={t('admin.import.row', { row: line.row })}
        leading={<IconDisc glyph={CircleAlert} tone="danger" />}
      />
    );
  }
  return (
    <Row
      label={line.name}
      hint={`${line.email}\n${listed(line.groups)}`.trim()}
      leading={<Avatar name={line.name} size={36} />}
      trailing={line.role === 'admin' && <Tag label={t('settings.profile.roles.admin')} />}
    />
  );
}

/** What a file would do or has done, over its people. If it has errors, they are listed instead. */
export function ImportReview(props: { report: ImportReport; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.import' });
  const { errors, members, newGroups, ignoredColumns, preview, invited, applied } = props.report;
  const faulty = errors.length > 0;
  const lines: (ImportedMember | ImportError)[] = faulty ? errors : members;
  const figures = (['invited', 'updated', 'unchanged'] as const).map((name) => ({
    count: props.report[name],
    label: t(name),
  }));
  return (
    <List
      items={lines.map((line, index) => ({ line, key: String(index) }))}
      keyOf={({ key }) => key}
      renderItem={({ line }) => <Line line={line} />}
      empty={<EmptyState title={t('nobody')} />}
      header={
        <View>
          <View style={tw`gap-2 px-5 pb-2 pt-4`}>
            {props.children}
            {faulty ? (
              <Banner
                tone="danger"
                icon={CircleAlert}
                text={t('errors', { count: errors.length })}
              />
            ) : (
              <Figures tone="brand" figures={figures} />
            )}
            {!faulty && !applied && invited > 0 && (
              <Text>{t('willInvite', { count: invited })}</Text>
            )}
            {!faulty && newGroups.length > 0 && (
              <Text>{t('newGroups', { names: listed(newGroups) })}</Text>
            )}
            {ignoredColumns.length > 0 && (
              <Text>{t('ignored', { names: listed(ignoredColumns) })}</Text>
            )}
          </View>
          {preview && <Impact preview={preview} />}
          <Caption text={t(faulty ? 'errorList' : 'people')} />
        </View>
      }
    />
  );
}
