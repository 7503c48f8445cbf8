import { View } from "react-native";

import AppText from "../../ui/AppText";
import IconButton from "../../ui/IconButton";
import StyledImage from "../../ui/StyledImage";

export default function FailedUploadNotice({ upload, onRetry, onDismiss }) {
  return (
    <View className="flex-row items-center rounded-corner14 bg-negativeContainer py-2 pl-2">
      <StyledImage
        source={upload.photo.uri}
        alt=""
        className="h-11 w-11 rounded-corner7 bg-container"
      />
      <AppText role="alert" variant="detail" color="statusNegative" className="ml-3 flex-1">
        {upload.errorMessage}
      </AppText>
      {upload.canRetry && (
        <IconButton icon="refresh" variant="plain" label="Retry upload" onPress={onRetry} />
      )}
      <IconButton icon="close" variant="plain" label="Dismiss upload" onPress={onDismiss} />
    </View>
  );
}
