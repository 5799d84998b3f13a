import type { RecordForm } from './use-record-form';
import type { PhotoFolder } from '@/lib/device/file-paths';
import type { PhotoSource } from '@/lib/device/photos';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { deleteUnusedFiles } from '@/lib/database/unused-files';
import { discardTemporary } from '@/lib/device/files';
import { interruptedPhotos, keepPhoto, pickPhotos } from '@/lib/device/photos';
import { describeError, isDiskFull } from '@/lib/errors';
import { attempt } from '../attempt';

type PhotoIntake = { pick: (source: PhotoSource) => void; busy: boolean; denied: boolean; problem: string | null };

/**
 * Stores picked photos at once and adds their paths to a form's value; with room for one, a new
 * photo replaces the old. When the form closes, those that no record has taken are deleted.
 */
export function usePhotoIntake<V>(form: RecordForm<V>, name: string, folder: PhotoFolder, max: number): PhotoIntake {
  const { t } = useTranslation();
  const [state, setState] = useState<Omit<PhotoIntake, 'pick'>>({ busy: false, denied: false, problem: null });
  const intakeRef = useRef({ stored: [] as string[], closed: false });
  const staying = (): string[] => (max === 1 ? [] : form.api.getFieldValue(name) as string[]);
  const tidy = (): void => attempt(repository => deleteUnusedFiles(repository, intakeRef.current.stored));

  async function store(uris: string[]): Promise<string | null> {
    const room = max - staying().length;
    let problem = uris.length > room ? t('photos.tooMany', { max }) : null;
    uris.slice(room).forEach(discardTemporary);
    for (const uri of uris.slice(0, room)) {
      try {
        const path = await keepPhoto(folder, uri);
        intakeRef.current.stored.push(path);
        form.api.setFieldValue(name, [...staying(), path] as never);
      }
      catch (error) {
        problem = isDiskFull(error) ? describeError(error) : t('photos.unreadable');
      }
    }
    if (intakeRef.current.closed)
      tidy();
    return problem;
  }

  // A picker hands its photos over some time after it has closed, so the wait starts when it opens.
  async function take(picking: Promise<string[] | 'denied'> | string[]): Promise<boolean> {
    setState({ busy: true, denied: false, problem: null });
    let denied = false;
    let problem: string | null;
    try {
      const uris = await picking;
      denied = uris === 'denied';
      problem = uris === 'denied' ? t('photos.denied') : await store(uris);
    }
    catch (error) {
      problem = describeError(error);
    }
    setState({ busy: false, denied, problem });
    if (problem !== null)
      AccessibilityInfo.announceForAccessibility(problem);
    return problem === null;
  }

  const open = useEffectEvent(() => void interruptedPhotos().then(uris => uris.length > 0 && form.holdSave(take(uris)), () => {}));
  const close = useEffectEvent(() => {
    intakeRef.current.closed = true;
    if (intakeRef.current.stored.length > 0)
      tidy();
  });
  useEffect(() => {
    open();
    return () => close();
  }, []);

  return { ...state, pick: source => form.holdSave(take(pickPhotos(source, max - staying().length))) };
}
