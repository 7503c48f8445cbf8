import { Share } from "react-native";

import { shareAdapter } from "./share";

test("the text goes in message, the one field that Android shares", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await shareAdapter.shareText("Vote: https://sahra.example.com/plan/token");

  expect(Share.share).toHaveBeenCalledWith({
    message: "Vote: https://sahra.example.com/plan/token",
  });
});
