import { useMutation } from '@tanstack/react-query';
import type { Feature } from '@wildland/core/model/feature';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { getAppSettingsAction } from '../../location/systemSettings';
import { choosePhotos, takePhoto } from './addPhotos';

export function AddPhotoButtons({ feature }: { feature: Feature }): ReactNode {
  const runtime = useRuntime();
  const target = { incidentId: feature.incidentId, featureId: feature.id };
  const camera = useMutation({ mutationFn: () => takePhoto(runtime, target) });
  const library = useMutation({ mutationFn: () => choosePhotos(runtime, target) });
  const latestAttempt = camera.submittedAt > library.submittedAt ? camera : library;
  const hasCamera = Platform.OS !== 'web';

  return (
    <>
      {latestAttempt.isError && (
        <Notice
          tone="danger"
          message="A photo couldn’t be added. Check that it’s a picture, and that this device has free storage."
        />
      )}
      {camera.data?.ok === false && (
        <Notice
          tone="warning"
          message="Allow the camera in Settings to take photos."
          action={getAppSettingsAction()}
        />
      )}
      <Row gap="sm">
        {hasCamera && (
          <Button
            label="Take photo"
            icon={Camera}
            grow
            isLoading={camera.isPending}
            onPress={() => camera.mutate()}
          />
        )}
        <Button
          label={hasCamera ? 'Library' : 'Choose photos'}
          icon={Images}
          variant={hasCamera ? 'secondary' : 'primary'}
          grow={!hasCamera}
          isLoading={library.isPending}
          onPress={() => library.mutate()}
        />
      </Row>
    </>
  );
}
