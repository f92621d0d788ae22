import { useState } from 'react';
import { useMessages } from '@/context';
import { errorMessage } from '@/services/api';
import { pickPhotos } from '@/services/picker';
import { uploadMedia, type LocalFile } from '@/services/upload';
import { toast } from '../toast';
import { messages } from './messages';

export interface Photo extends LocalFile {
  /** Set once the server has it. */
  mediaId?: string;
  failure?: string;
}

export interface Photos {
  items: Photo[];
  room: number;
  isUploading: boolean;
  isChanged: boolean;
  /** Null while any photo has yet to reach the server. */
  imageIds: string[] | null;
  /** Why the photos keep a form from being sent, if they do. */
  unfinished: string | undefined;
  add: () => Promise<void>;
  retry: (photo: Photo) => void;
  remove: (photo: Photo) => void;
  makeCover: (photo: Photo) => void;
}

/** Each photo goes up as soon as it is picked, so that saving has little left to wait for. */
export function usePhotos(limit: number, stored: Photo[] = []): Photos {
  const text = useMessages(messages);
  const [saved] = useState(stored);
  const [items, setItems] = useState(saved);
  const room = limit - items.length;
  const uploadedIds = items.flatMap(({ mediaId }) => mediaId ?? []);

  const update = ({ uri }: Photo, changes: Partial<Photo>): void =>
    setItems((photos) =>
      photos.map((photo) => (photo.uri === uri ? { ...photo, ...changes } : photo)),
    );
  const others = ({ uri }: Photo): Photo[] => items.filter((photo) => photo.uri !== uri);

  const upload = (photo: Photo): void => {
    update(photo, { failure: undefined });
    uploadMedia(photo).then(
      ({ id, url }) => update(photo, { mediaId: id, uri: url }),
      (error: unknown) => update(photo, { failure: errorMessage(error) }),
    );
  };

  return {
    items,
    room,
    isUploading: items.some(({ mediaId, failure }) => !mediaId && !failure),
    isChanged: items !== saved,
    imageIds: uploadedIds.length === items.length ? uploadedIds : null,
    unfinished: items.some(({ failure }) => failure) ? text.photosUnfinished : undefined,
    async add() {
      try {
        const picked = await pickPhotos(room);
        if (picked.length > 0) setItems((photos) => [...photos, ...picked]);
        picked.forEach(upload);
      } catch (error) {
        toast.error(errorMessage(error));
      }
    },
    retry: upload,
    remove: (photo) => setItems(others(photo)),
    makeCover: (photo) => setItems([photo, ...others(photo)]),
  };
}
