import { toBase64 } from '@exodus/bytes/base64.js';
import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { LocalAttachment } from '../../../data/attachmentCollection';
import { Icon } from '../../../ui/Icon';
import { NightFilter } from '../../../ui/NightFilter';
import { createStyles } from '../../../ui/useTheme';
import { useAttachmentRepository } from '../useAttachments';

interface PhotoImageProps {
  photo: LocalAttachment;
  resizeMode?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({ photo, resizeMode = 'cover', style }: PhotoImageProps): ReactNode {
  const styles = useStyles();
  const { files } = useAttachmentRepository();
  const isDownloading = photo.status === 'downloading';
  const { data: uri, isError } = useQuery({
    queryKey: ['photo', photo.id],
    queryFn: async () => `data:image/jpeg;base64,${toBase64(await files.readBytes(photo))}`,
    enabled: !isDownloading,
    staleTime: Infinity,
  });

  return (
    <NightFilter style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image
          accessible
          aria-label={photo.fileName}
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {(isDownloading || isError) && (
        <Icon icon={isError ? ImageOff : CloudDownload} color="textMuted" />
      )}
    </NightFilter>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
