import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { getErrorMessage, isTransientError } from "../api/errors";
import { uploadPhoto } from "../api/venues";
import { getPhotoRefusal, MAX_PHOTO_COUNT } from "../domain/photos";
import { useAdapters } from "./adapters";
import { useVenueCacheUpdate } from "./venues";

/**
 * Picks photos and uploads them in the order picked. An upload is listed until it has succeeded
 * or is dismissed: { id, photo, progress, errorMessage, canRetry }.
 */
export function usePhotoUploads(venue) {
  const { imagePicker } = useAdapters();
  const updateVenueCache = useVenueCacheUpdate(venue.id);
  const [uploads, setUploads] = useState([]);
  const activeCount = uploads.filter((upload) => !upload.errorMessage).length;
  const remainingCount = MAX_PHOTO_COUNT - venue.photos.length - activeCount;

  function updateUpload(id, changes) {
    setUploads((list) =>
      list.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function dismissUpload({ id }) {
    setUploads((list) => list.filter((upload) => upload.id !== id));
  }

  async function sendUpload({ id, photo }) {
    updateUpload(id, { progress: 0, errorMessage: null });
    try {
      const url = await uploadPhoto(venue.id, photo.file, (progress) =>
        updateUpload(id, { progress }),
      );
      updateVenueCache((cached) => ({ ...cached, photos: [...new Set([...cached.photos, url])] }));
      dismissUpload({ id });
    } catch (error) {
      updateUpload(id, { errorMessage: getErrorMessage(error), canRetry: isTransientError(error) });
    }
  }

  async function addPhotos() {
    const photos = await imagePicker.pickPhotos(remainingCount);
    const newUploads = photos.map((photo) => ({
      id: randomUUID(),
      photo,
      progress: 0,
      errorMessage: getPhotoRefusal(photo),
      canRetry: false,
    }));
    setUploads((list) => [...list, ...newUploads]);
    for (const upload of newUploads) {
      if (!upload.errorMessage) await sendUpload(upload);
    }
  }

  return {
    uploads,
    isUploading: activeCount > 0,
    canAddPhotos: remainingCount > 0,
    addPhotos,
    retryUpload: sendUpload,
    dismissUpload,
  };
}
