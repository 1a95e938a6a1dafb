import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/store/toast';
import type { CountMode } from '@/supabase/functions/count-pills/contract';
import { preparePhoto } from '../photo/preparePhoto';
import type { NextPhoto } from '../rules/job';
import { useJob, useSetJob } from '../useJob';
import type { Lens } from './Preview';

export type PhotoSource = 'camera' | 'gallery';

const pickPhoto = async () => (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];

/** Gets a photo and opens the result screen, which has it counted. */
export function useShoot(lens: Lens | undefined, mode: CountMode) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setJob = useSetJob();
  const decided = useJob((job) => job.next !== undefined);
  const [held, setHeld] = useState<PhotoSource>();
  const { mutate, isPending } = useMutation({
    async mutationFn(source: PhotoSource) {
      const photo = await (source === 'camera' ? lens?.take() : pickPhoto());
      return photo && preparePhoto(photo);
    },
    gcTime: 0,
  });

  const shoot = (source: PhotoSource) =>
    mutate(source, {
      onSuccess(prepared) {
        if (!prepared || !navigation.isFocused()) return;
        setJob({ shot: { id: randomUUID(), mode, ...prepared } });
        router.navigate('/count-result');
      },
      onError: () => showToast({ tone: 'danger', message: t(`count.camera.failed.${source}`) }),
    });

  return {
    shoot: decided ? shoot : setHeld,
    busy: isPending,
    /** Set while the photo waits for the user to say what becomes of the trays so far. */
    question: held && {
      onChoose(next: NextPhoto) {
        setJob({ next });
        shoot(held);
      },
      onClose: () => setHeld(undefined),
    },
  };
}
