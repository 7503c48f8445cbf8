import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { resolveApiUrl } from "../../lib/api/client";
import { getPoster } from "./posters";

const PHOTO_FADE_MS = 180;

function getPhotoSource(photoUrl, photoSize) {
  return { uri: resolveApiUrl(photoSize === "list" ? `${photoUrl}?size=list` : photoUrl) };
}

/**
 * The venue's photo, with the event's poster as placeholder and fallback. size is the side of a
 * square cover; style sizes any other shape. children are drawn over the image.
 * @param {{ event: { id: string, kind?: string, photoUrl?: string | null } }} props
 */
export default function EventCover({
  event,
  size,
  radius = 14,
  photoSize = "list",
  style,
  children,
}) {
  const [failedPhotoUrl, setFailedPhotoUrl] = useState(null);
  const { photoUrl } = event;
  const poster = getPoster(event);
  const hasPhoto = Boolean(photoUrl) && photoUrl !== failedPhotoUrl;

  return (
    <View
      className="overflow-hidden bg-containerHigh"
      style={[{ borderRadius: radius }, size ? { width: size, height: size } : null, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image
          testID="cover-image"
          source={hasPhoto ? getPhotoSource(photoUrl, photoSize) : poster}
          placeholder={hasPhoto ? poster : null}
          placeholderContentFit="cover"
          contentFit="cover"
          transition={hasPhoto ? PHOTO_FADE_MS : 0}
          recyclingKey={event.id}
          onError={() => setFailedPhotoUrl(photoUrl)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}
