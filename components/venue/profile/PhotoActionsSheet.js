import { useState } from "react";
import { View } from "react-native";

import { resolveApiUrl } from "../../../lib/api/client";
import { movePhoto } from "../../../lib/domain/photos";
import { useDeletePhotoMutation, useReorderPhotosMutation } from "../../../lib/hooks/venues";
import BottomSheet from "../../ui/BottomSheet";
import ConfirmationSheet from "../../ui/ConfirmationSheet";
import RequestFailedNotice from "../../ui/RequestFailedNotice";
import SettingsRow from "../../ui/SettingsRow";
import StyledImage from "../../ui/StyledImage";

function listMoves(index, photoCount) {
  return [
    index > 0 && { icon: "star-outline", label: "Make it the cover", toIndex: 0 },
    index > 1 && { icon: "arrow-back", label: "Move earlier", toIndex: index - 1 },
    index < photoCount - 1 && { icon: "arrow-forward", label: "Move later", toIndex: index + 1 },
  ].filter(Boolean);
}

/** Moves or removes one photo; closed while photoPath is not one of the venue's photos. */
export default function PhotoActionsSheet({ venue, photoPath, onClose }) {
  const reorderMutation = useReorderPhotosMutation(venue.id);
  const deleteMutation = useDeletePhotoMutation(venue.id);
  const [pathToRemove, setPathToRemove] = useState(null);
  const index = venue.photos.indexOf(photoPath);

  function closeSheets() {
    reorderMutation.reset();
    deleteMutation.reset();
    setPathToRemove(null);
    onClose();
  }

  function moveTo(toIndex) {
    reorderMutation.mutate(movePhoto(venue.photos, index, toIndex), { onSuccess: closeSheets });
  }

  return (
    <>
      <BottomSheet
        visible={index >= 0 && pathToRemove === null}
        title={`Photo ${index + 1} of ${venue.photos.length}`}
        onClose={closeSheets}
      >
        {photoPath && (
          <StyledImage source={resolveApiUrl(photoPath)} alt="" className="h-44 rounded-corner20" />
        )}
        <RequestFailedNotice error={reorderMutation.error} />
        <View className={`-mx-4 ${reorderMutation.isPending ? "opacity-50" : "opacity-100"}`}>
          {listMoves(index, venue.photos.length).map(({ toIndex, ...row }) => (
            <SettingsRow
              key={row.label}
              {...row}
              chevron={false}
              disabled={reorderMutation.isPending}
              onPress={() => moveTo(toIndex)}
            />
          ))}
          <SettingsRow
            icon="trash-outline"
            label="Remove"
            destructive
            chevron={false}
            disabled={reorderMutation.isPending}
            onPress={() => setPathToRemove(photoPath)}
          />
        </View>
      </BottomSheet>
      <ConfirmationSheet
        visible={pathToRemove !== null}
        title="Remove this photo?"
        message="It disappears from your venue and its events."
        confirmLabel="Remove photo"
        cancelLabel="Keep it"
        destructive
        busy={deleteMutation.isPending}
        error={deleteMutation.error}
        onConfirm={() => deleteMutation.mutate(pathToRemove, { onSuccess: closeSheets })}
        onClose={closeSheets}
      />
    </>
  );
}
