import { useState } from "react";
import { View } from "react-native";

import { resolveApiUrl } from "../../../lib/api/client";
import { MAX_PHOTO_COUNT } from "../../../lib/domain/photos";
import AppText from "../../ui/AppText";
import Badge from "../../ui/Badge";
import FieldLabel from "../../ui/FieldLabel";
import FieldMessage from "../../ui/FieldMessage";
import Icon from "../../ui/Icon";
import PressableScale from "../../ui/PressableScale";
import { showSnackbar } from "../../ui/snackbar";
import StyledImage from "../../ui/StyledImage";
import FailedUploadNotice from "./FailedUploadNotice";
import PhotoActionsSheet from "./PhotoActionsSheet";

const TILE_CLASSES = "aspect-square overflow-hidden rounded-corner14 bg-container";

function GridCell({ children }) {
  return <View className="w-1/3 p-1">{children}</View>;
}

function PhotoTile({ photoPath, index, onPress }) {
  return (
    <PressableScale
      aria-label={index === 0 ? "Photo 1, cover" : `Photo ${index + 1}`}
      className={TILE_CLASSES}
      onPress={onPress}
    >
      <StyledImage source={resolveApiUrl(`${photoPath}?size=list`)} alt="" className="flex-1" />
      {index === 0 && <Badge label="Cover" tone="cover" className="absolute bottom-2 left-2" />}
    </PressableScale>
  );
}

function UploadTile({ upload }) {
  const percent = Math.round(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photo"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={TILE_CLASSES}
    >
      <StyledImage source={upload.photo.uri} alt="" className="flex-1 opacity-50" />
      <View className="absolute inset-x-2 bottom-2 gap-1 rounded-corner7 bg-night p-1.5">
        <AppText variant="caption" color="cream" tabular>
          {percent < 100 ? `${percent}%` : "Finishing"}
        </AppText>
        <View className="rounded-cornerFull bg-cream/25">
          <View className="h-1 rounded-cornerFull bg-ember" style={{ width: `${percent}%` }} />
        </View>
      </View>
    </View>
  );
}

function AddTile({ onPress }) {
  return (
    <PressableScale
      className={`items-center justify-center gap-1 border border-dashed border-outline ${TILE_CLASSES}`}
      aria-label="Add photos"
      onPress={onPress}
    >
      <Icon name="image-outline" size={24} color="brand" />
      <AppText variant="caption" color="brand" weight={700} maxFontSizeMultiplier={1.2}>
        Add photos
      </AppText>
    </PressableScale>
  );
}

/** The venue's photos. Each change is saved at once. photoUploads is from usePhotoUploads. */
export default function PhotosField({ venue, photoUploads }) {
  const { uploads, canAddPhotos, addPhotos, retryUpload, dismissUpload } = photoUploads;
  const [selectedPath, setSelectedPath] = useState(null);

  function pickPhotos() {
    addPhotos().catch(() =>
      showSnackbar("We couldn’t open that photo. Try again, or choose another.", {
        tone: "negative",
      }),
    );
  }

  return (
    <View className="gap-2">
      <FieldLabel label="Photos" detail={`${venue.photos.length} / ${MAX_PHOTO_COUNT}`} />
      <View className="-m-1 flex-row flex-wrap">
        {venue.photos.map((photoPath, index) => (
          <GridCell key={photoPath}>
            <PhotoTile
              photoPath={photoPath}
              index={index}
              onPress={() => setSelectedPath(photoPath)}
            />
          </GridCell>
        ))}
        {uploads
          .filter((upload) => !upload.errorMessage)
          .map((upload) => (
            <GridCell key={upload.id}>
              <UploadTile upload={upload} />
            </GridCell>
          ))}
        {canAddPhotos && (
          <GridCell>
            <AddTile onPress={pickPhotos} />
          </GridCell>
        )}
      </View>
      {uploads
        .filter((upload) => upload.errorMessage)
        .map((upload) => (
          <FailedUploadNotice
            key={upload.id}
            upload={upload}
            onRetry={() => retryUpload(upload)}
            onDismiss={() => dismissUpload(upload)}
          />
        ))}
      <FieldMessage
        hint={
          venue.photos.length > 0
            ? "Tap a photo to move or remove it. Photos save straight away."
            : "Your first photo becomes the cover of every event."
        }
      />
      <PhotoActionsSheet
        venue={venue}
        photoPath={selectedPath}
        onClose={() => setSelectedPath(null)}
      />
    </View>
  );
}
