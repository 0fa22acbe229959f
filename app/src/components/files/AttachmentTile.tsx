import type { Attachment, MessageView } from '@bulkhead/client';
import { safeFileName, splitExtension } from '@bulkhead/protocol/attachments';
import { MAX_INLINE_IMAGE_PIXELS } from '@bulkhead/protocol/limits/files';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isInlinePhoto, kindOf } from '../../services/files/previews';
import { dotted } from '../../utils/phrases';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { KIND_GLYPHS } from './glyphs';
import { TransferBar } from './TransferBar';
import { usePreview, useTransfer } from './useFile';
import { sizeText } from './wording';

interface TileProps {
  message: MessageView;
  attachment: Attachment;
}

type FaceProps = TileProps & { opening: TouchableProps & { onPress: () => void } };

function PhotoFace({ message, attachment, opening }: FaceProps): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { uri, preview, error, retry } = usePreview(
    message.key,
    attachment,
    MAX_INLINE_IMAGE_PIXELS,
  );
  const failed = error !== undefined;
  return (
    <Touchable
      {...opening}
      onPress={() => {
        if (failed) retry();
        opening.onPress();
      }}
      style={tw`aspect-square items-center justify-center gap-2 overflow-hidden rounded-[14px] bg-ground ${message.state === 'failed' ? 'border-2 border-danger' : ''}`}
    >
      {uri && (
        <View style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
          <Image
            source={{ uri }}
            style={tw`flex-1 ${message.state === 'sending' ? 'opacity-60' : ''}`}
          />
        </View>
      )}
      {!preview && !failed && <ActivityIndicator color={colors['brand-ink']} />}
      {!uri && (preview || failed) && <Icon glyph={ImageOff} size={28} color="muted" />}
      {failed && (
        <Text variant="hint" color="muted" style={tw`px-4 text-center`}>
          {t('files.tile.photoFailed')}
        </Text>
      )}
    </Touchable>
  );
}

function FileFace({ message: { mine }, attachment, opening }: FaceProps): ReactElement {
  const { tw } = useTheme();
  const name = safeFileName(attachment.name);
  // Shown on its own line too, so that a long name cannot hide what kind of file it is.
  const type = splitExtension(name)[1].slice(1).toUpperCase();
  return (
    <Touchable {...opening} style={tw`min-h-11 flex-row items-center gap-2.5`}>
      <View
        style={tw`h-11 w-11 items-center justify-center rounded-xl ${mine ? 'bg-brand-inset' : 'bg-page'}`}
      >
        <Icon
          glyph={KIND_GLYPHS[kindOf(attachment)]}
          size={22}
          color={mine ? 'on-brand' : 'brand-ink'}
        />
      </View>
      <View style={tw`flex-1`}>
        <Text color={mine ? 'on-brand' : 'ink'} numberOfLines={2} style={tw`font-semibold`}>
          {name}
        </Text>
        <Text variant="hint" color={mine ? 'on-brand' : 'muted'}>
          {dotted(type, sizeText(attachment.sizeBytes))}
        </Text>
      </View>
    </Touchable>
  );
}

/** Goes inside a bubble. */
export function AttachmentTile({
  onLongPress,
  ...tile
}: TileProps & { onLongPress: (() => void) | undefined }): ReactElement {
  const { message, attachment } = tile;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const engine = useEngine();
  const navigation = useAppNavigation();
  const percent = useTransfer(attachment);
  const discard = useAction(() => engine.chats.discard(message.key));
  const isUpload = message.state === 'sending';
  const isPhoto = isInlinePhoto(attachment);
  const Face = isPhoto ? PhotoFace : FileFace;
  const opening = {
    'aria-label': t('files.tile.open', { name: safeFileName(attachment.name) }),
    onPress: () =>
      navigation.navigate('Attachment', { chatId: message.chatId, messageKey: message.key }),
    onLongPress,
  };
  return (
    <View style={tw`max-w-full py-1 ${isPhoto ? 'w-52.5' : 'w-60'}`}>
      <Face key={attachment.localId} {...tile} opening={opening} />
      {percent !== undefined && (isUpload || !isPhoto) && (
        <TransferBar
          percent={percent}
          isUpload={isUpload}
          onBrand={message.mine}
          onCancel={isUpload ? discard.run : () => engine.attachments.cancel(attachment)}
        />
      )}
    </View>
  );
}
