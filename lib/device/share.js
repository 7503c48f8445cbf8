import { Share } from "react-native";

export const shareAdapter = {
  /** Opens the system share sheet. A link belongs in `message`, because Android drops `url`. */
  async shareText(message) {
    await Share.share({ message });
  },
};
