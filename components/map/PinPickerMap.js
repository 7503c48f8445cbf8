import { useMemo, useState } from "react";
import { View } from "react-native";

import { formatCoordinate, isInDubai, roundCoordinate } from "../../lib/domain/mapBounds";
import { useUserLocation } from "../../lib/hooks/userLocation";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import Icon from "../ui/Icon";
import NoticeBanner from "../ui/NoticeBanner";
import Screen from "../ui/Screen";
import LocationNotice from "./LocationNotice";
import MapSurface from "./MapSurface";
import RecenterButton from "./RecenterButton";

const BUILDING_ZOOM = 16;
const NO_PADDING = { top: 0, bottom: 0 };
const CREDIT_OFFSET = 12;
const PIN_ICON_SIZE = 48;

// The shared notices describe the Map tab, so those that apply here get their own wording.
const LOCATION_MESSAGE = "Move the map to your entrance instead.";

/** The map moves under a pin that is fixed at its centre. */
export default function PinPickerMap({ header, value, mapStatus, onConfirm }) {
  const [coordinate, setCoordinate] = useState(value);
  const [isFollowingUser, setIsFollowingUser] = useState(false);
  const location = useUserLocation(isFollowingUser);

  const userPosition = isFollowingUser && !location.isApproximate ? location.position : null;
  const camera = useMemo(
    () => userPosition && { center: userPosition, zoom: BUILDING_ZOOM },
    [userPosition],
  );
  const isOutsideDubai = !isInDubai(coordinate);

  function handleCameraSettle({ center }) {
    setCoordinate(roundCoordinate(center));
    setIsFollowingUser(false);
  }

  function renderNotice() {
    if (isFollowingUser) {
      const isPromptNext = location.status === "undetermined";
      const message = isPromptNext
        ? "If you're at the venue, we can put the pin where you are."
        : LOCATION_MESSAGE;
      const title = isPromptNext ? { title: "Use your location" } : {};
      return <LocationNotice location={location} floating message={message} {...title} />;
    }
    if (isOutsideDubai) {
      return <NoticeBanner floating tone="negative" title="That spot is outside Dubai." />;
    }
    return (
      <NoticeBanner
        floating
        icon="hand-left-outline"
        title="Move the map until the pin is on your entrance."
      />
    );
  }

  return (
    <Screen>
      {header}
      <View className="flex-1">
        {mapStatus.canMount && (
          <MapSurface
            mapStatus={mapStatus}
            position={location.position}
            isApproximate={location.isApproximate}
            initialCamera={{ center: coordinate, zoom: BUILDING_ZOOM }}
            camera={camera}
            padding={NO_PADDING}
            creditOffset={CREDIT_OFFSET}
            onCameraSettle={handleCameraSettle}
          />
        )}
        {mapStatus.status === "ready" && (
          <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
            <View className="absolute h-1.5 w-1.5 rounded-cornerFull bg-foreground" />
            <View style={{ marginBottom: PIN_ICON_SIZE }}>
              <Icon name="location" size={PIN_ICON_SIZE} color="brand" />
            </View>
          </View>
        )}
        <View pointerEvents="box-none" className="flex-1 justify-between px-5 py-3">
          <View>{renderNotice()}</View>
          <View className="self-end">
            <RecenterButton
              isLocating={isFollowingUser && location.status === "locating"}
              label="Use my location"
              onPress={() => setIsFollowingUser(true)}
            />
          </View>
        </View>
      </View>
      <ActionFooter caption={formatCoordinate(coordinate)}>
        <ActionButton
          label="Set pin here"
          disabled={isOutsideDubai}
          onPress={() => onConfirm(coordinate)}
        />
      </ActionFooter>
    </Screen>
  );
}
