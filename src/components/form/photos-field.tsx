import type { ReactNode } from 'react';
import type { FieldProps } from './use-form-field';
import type { PhotoFolder } from '@/lib/device/file-paths';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { openSystemSettings } from '@/lib/device/system-settings';
import { attempt } from '../attempt';
import { StoredPhoto } from '../stored-photo';
import { Button } from '../ui/button';
import { useColor } from '../ui/colors';
import { Icon } from '../ui/icon';
import { FieldFrame } from './field-frame';
import { useFormField } from './use-form-field';
import { usePhotoIntake } from './use-photo-intake';

type PhotosFieldProps<V> = FieldProps<V, string[]> & { folder: PhotoFolder; max: number; onOpen?: (index: number) => void };

const TILE = 'size-24 overflow-hidden rounded-lg bg-card';

/** Its value is a list of stored paths. Save through `transactionWithFiles`, so that removed photos go. */
export function PhotosField<V>({ form, name, label, folder, max, onOpen }: PhotosFieldProps<V>): ReactNode {
  const { t } = useTranslation();
  const { value: paths, set } = useFormField<V, string[]>(form, name);
  const { pick, busy, denied, problem } = usePhotoIntake(form, name, folder, max);
  const muted = useColor('muted');
  const openSettings = denied ? openSystemSettings : null;
  return (
    <FieldFrame label={label} error={problem ?? undefined}>
      {(busy || paths.length > 0) && (
        <View className="flex-row flex-wrap gap-3 pb-2">
          {paths.map((path, index) => {
            const photo = <StoredPhoto path={path} label={t('photos.numbered', { number: index + 1 })} />;
            return (
              <View key={path}>
                {onOpen
                  ? <Pressable role="button" aria-label={t('photos.numbered', { number: index + 1 })} className={`${TILE} active:opacity-60`} onPress={() => onOpen(index)}>{photo}</Pressable>
                  : <View className={TILE}>{photo}</View>}
                <Pressable role="button" aria-label={t('photos.remove', { number: index + 1 })} className="absolute top-0 right-0 size-11 items-end p-1 active:opacity-60" onPress={() => set(paths.filter(other => other !== path))}>
                  <View className="rounded-full bg-ink p-1"><Icon glyph={X} color="page" size={16} /></View>
                </Pressable>
              </View>
            );
          })}
          {busy && <View className={`${TILE} justify-center`}><ActivityIndicator aria-label={label} color={muted} /></View>}
        </View>
      )}
      {(max === 1 || paths.length < max) && (
        <View className="flex-row flex-wrap gap-3">
          <Button variant="outline" glyph={Camera} label={t('photos.camera')} disabled={busy} className="grow" onPress={() => pick('camera')} />
          <Button variant="outline" glyph={Images} label={t('photos.library')} disabled={busy} className="grow" onPress={() => pick('library')} />
        </View>
      )}
      {openSettings && <Button variant="plain" label={t('common.openSystemSettings')} onPress={() => attempt(openSettings)} />}
    </FieldFrame>
  );
}
