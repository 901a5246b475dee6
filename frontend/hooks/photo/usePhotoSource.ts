import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import type { LocalPhoto } from '@/types/photo';

export type PhotoSourceName = 'camera' | 'library';
export type PhotoSourceFailure = 'camera_refused' | 'source_unavailable' | 'unreadable';

interface PhotoSource {
  /** The source that is open, or whose photo is being converted. */
  activeSource: PhotoSourceName | null;
  failure: PhotoSourceFailure | null;
  openSource(source: PhotoSourceName): Promise<void>;
}

/** Gets a photo from the camera or the library and converts it to an upright one that the server accepts. */
export function usePhotoSource(onPhoto: (photo: LocalPhoto) => void): PhotoSource {
  const { camera, photos } = useServices();
  const [activeSource, setActiveSource] = useState<PhotoSourceName | null>(null);
  const [failure, setFailure] = useState<PhotoSourceFailure | null>(null);

  async function isCameraAllowed(): Promise<boolean> {
    const permission = await camera.getPermission();
    if (permission === 'granted' || permission === 'blocked') return permission === 'granted';
    return (await camera.requestPermission()) === 'granted';
  }

  async function getPhoto(source: PhotoSourceName): Promise<LocalPhoto | PhotoSourceFailure | null> {
    if (source === 'camera' && !(await isCameraAllowed())) return 'camera_refused';
    const file = await (source === 'camera' ? photos.takePhoto() : photos.pickPhoto());
    return file && photos.convertPhoto(file).catch(() => 'unreadable' as const);
  }

  async function openSource(source: PhotoSourceName): Promise<void> {
    if (activeSource) return;
    setActiveSource(source);
    setFailure(null);
    const result = await getPhoto(source).catch(() => 'source_unavailable' as const);
    setActiveSource(null);
    if (typeof result === 'string') setFailure(result);
    else if (result) onPhoto(result);
  }

  return { activeSource, failure, openSource };
}
