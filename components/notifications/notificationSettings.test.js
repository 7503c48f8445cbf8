import { fireEvent, screen } from "expo-router/testing-library";

import { createNotificationsFake } from "../../dev/fakes/notifications";
import { advanceTime, renderWithProviders, setAppState } from "../../dev/testing";
import NotificationPermissionPrompt from "./NotificationPermissionPrompt";
import NotificationSettings from "./NotificationSettings";

const PROFILE = { role: "guest", notifyBookingUpdates: true, notifyMessages: true };
const PROMPT_TITLE = "Hear when the venue replies";

async function renderWithPermission(element, status) {
  const notifications = createNotificationsFake({ status });
  await renderWithProviders(element, { adapters: { notifications } });
  await advanceTime(10);
  return notifications;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(1000);
}

describe("NotificationSettings", () => {
  const settings = <NotificationSettings profile={PROFILE} />;

  test("Play booking sound presents a sample on the booking channel", async () => {
    const notifications = await renderWithPermission(settings, "granted");

    await pressButton("Play booking sound");

    expect(notifications.present.mock.calls[0][0].channel.id).toBe("booking_v1");
  });

  test("a denied permission offers the system settings", async () => {
    const notifications = await renderWithPermission(settings, "denied");

    await pressButton("Settings");

    expect(notifications.openSettings).toHaveBeenCalled();
  });

  test("a permission that was never requested can be turned on", async () => {
    const notifications = await renderWithPermission(settings, "undetermined");

    await pressButton("Turn on");

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("the notice disappears on returning from the settings with permission", async () => {
    const notifications = await renderWithPermission(settings, "denied");
    await screen.findByText("Notifications are off");

    await setAppState("background");
    notifications.setStatus("granted");
    await setAppState("active");
    await advanceTime(10);

    expect(screen.queryByText("Notifications are off")).toBeNull();
  });
});

describe("NotificationPermissionPrompt", () => {
  const prompt = <NotificationPermissionPrompt audience="guest" />;

  test("explains before the system prompt appears", async () => {
    const notifications = await renderWithPermission(prompt, "undetermined");

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test("accepting requests the permission", async () => {
    const notifications = await renderWithPermission(prompt, "undetermined");

    await pressButton("Turn on notifications");

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("does not appear again after Not now", async () => {
    await renderWithPermission(prompt, "undetermined");
    await pressButton("Not now");
    screen.unmount();

    await renderWithPermission(prompt, "undetermined");

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test("does not appear when permission is granted", async () => {
    await renderWithPermission(prompt, "granted");

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
