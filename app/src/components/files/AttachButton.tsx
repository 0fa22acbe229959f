import type { Attachment } from '@bulkhead/client';
import { requireAllowedSize } from '@bulkhead/client/attachments/index';
import { safeFileName } from '@bulkhead/protocol/attachments';
import FileGlyph from 'lucide-react-native/icons/file';
import ImageGlyph from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm, type Question } from '../../context/PromptContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { outlets } from '../../services/files/outlets';
import { pickers } from '../../services/files/pickers';
import { kindOf } from '../../services/files/previews';
import type { PickedFile, Pickers } from '../../services/files/types';
import { t as translate } from '../../translations';
import { IconDisc } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { bytesOf } from './wholeFile';
import { describeFileError, sizeText } from './wording';

const WAYS = { photo: ImageGlyph, file: FileGlyph } as const;

function questionAbout(way: keyof Pickers, picked: PickedFile, mayExport: boolean): Question {
  const summary = `${safeFileName(picked.name)} · ${sizeText(picked.sizeBytes)}`;
  const keepsTags = way === 'file' && kindOf(picked) === 'image';
  const warning = keepsTags
    ? 'mayHoldLocation'
    : !mayExport && kindOf(picked) === 'other' && 'unopenable';
  return {
    title: translate(way === 'photo' ? 'files.attach.confirmPhoto' : 'files.attach.confirmFile'),
    text: warning ? `${summary}\n\n${translate(`files.attach.${warning}`)}` : summary,
    confirmLabel: translate('files.attach.send'),
    icon: keepsTags ? MapPin : WAYS[way],
  };
}

interface Props {
  /** With the encrypted copy, once the member has confirmed it. */
  onAttach: (attachment: Attachment) => void;
  disabled?: boolean;
}

/** Give it the chat's id as its `key`, so that a slow file goes to the chat that it was picked in. */
export function AttachButton({ onAttach, disabled }: Props): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { attachments } = useEngine();
  const { allowExport } = useMembership().policy;
  const confirm = useConfirm();
  const toast = useToast();
  const [choosing, setChoosing] = useState(false);
  const [encrypting, setEncrypting] = useState(false);
  // The member may go on typing the caption while the file is encrypted.
  const latestOnAttach = useRef(onAttach);
  useEffect(() => {
    latestOnAttach.current = onAttach;
  });

  /** A photo has lost its name by now, so only its picture says which one it is. */
  async function agreeTo(way: keyof Pickers, picked: PickedFile): Promise<boolean> {
    const question = questionAbout(way, picked, allowExport);
    if (way === 'file') return confirm(question);
    const picture = outlets.imageOf(await bytesOf(picked), picked.mimeType);
    return confirm({ ...question, imageUri: picture.uri }).finally(picture.release);
  }

  async function attach(way: keyof Pickers): Promise<void> {
    setChoosing(false);
    const picked = await pickers[way]();
    if (!picked) return;
    try {
      requireAllowedSize(picked.sizeBytes);
      if (!(await agreeTo(way, picked))) return;
      setEncrypting(true);
      const attachment = await attachments.import(picked);
      latestOnAttach.current(attachment);
    } finally {
      setEncrypting(false);
      await picked.release();
    }
  }

  if (encrypting) {
    const label = t('files.attach.preparing');
    return (
      <ActivityIndicator aria-label={label} color={colors['brand-ink']} style={tw`h-11 w-11`} />
    );
  }
  return (
    <>
      <IconButton
        kind="brand"
        icon={Paperclip}
        label={t('files.attach.title')}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('files.attach.title')} onClose={() => setChoosing(false)}>
          {(['photo', 'file'] as const).map((way) => (
            <Row
              key={way}
              leading={<IconDisc glyph={WAYS[way]} size={44} />}
              label={t(`files.attach.${way}`)}
              hint={t(`files.attach.${way}Hint`)}
              trailing={null}
              onPress={() =>
                void attach(way).catch((error) => toast.problem(describeFileError(error)))
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
