import {MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES, PHOTO_TOO_LARGE} from '@carpool/core';
import {useState} from 'react';
import {toApiError} from '../../api';
import {useRemovePhotoMutation, useSetPhotoMutation} from '../../api/people';
import {
  Avatar,
  Banner,
  Button,
  Footnote,
  Row,
  showToast,
  Stack,
  type BannerProps,
} from '../../components';
import {openSettings, pickPhoto} from '../../device/photoPicker';
import {useMe} from '../../hooks';
import {t} from '../../i18n';

const permissionRefused = (): BannerProps => ({
  tone: 'warning',
  title: t('profile.photo.deniedTitle'),
  message: t('profile.photo.denied'),
  action: {label: t('profile.photo.openSettings'), onPress: openSettings},
});

/** A photo is saved as soon as it is chosen, apart from the rest of the form. */
export function PhotoEditor() {
  const me = useMe();
  const [setPhoto, upload] = useSetPhotoMutation();
  const [removePhoto, removal] = useRemovePhotoMutation();
  const [problem, setProblem] = useState<BannerProps>();
  const refuse = (message: string) => setProblem({tone: 'danger', message});

  async function save(change: Promise<{error?: unknown}>, done: string) {
    setProblem(undefined);
    const {error} = await change;
    if (error) refuse(toApiError(error).message);
    else showToast(done);
  }

  async function choose() {
    const photo = await pickPhoto().catch(() => refuse(t('profile.photo.unreadable')));
    if (!photo || photo === 'cancelled') return;
    if (photo === 'denied') setProblem(permissionRefused());
    else if (photo.file && photo.file.size > MAX_PHOTO_BYTES) refuse(PHOTO_TOO_LARGE);
    else await save(setPhoto(photo), t('profile.photo.saved'));
  }

  return (
    <Stack>
      <Stack align="center">
        <Avatar name={me.name} photoUrl={me.photoUrl} size={104} />
      </Stack>
      <Row wrap justify="center">
        <Button
          compact
          variant="outline"
          icon="camera-outline"
          label={t(me.photoUrl ? 'profile.photo.change' : 'profile.photo.add')}
          loading={upload.isLoading}
          disabled={removal.isLoading}
          onPress={() => void choose()}
        />
        {me.photoUrl !== null && (
          <Button
            compact
            variant="danger-text"
            label={t('profile.photo.remove')}
            loading={removal.isLoading}
            disabled={upload.isLoading}
            onPress={() => save(removePhoto(), t('profile.photo.removed'))}
          />
        )}
      </Row>
      <Banner {...problem} />
      <Footnote>{t('profile.photo.hint', {megabytes: MAX_PHOTO_MEGABYTES})}</Footnote>
    </Stack>
  );
}
