import bookingSoundUrl from "../../assets/sounds/booking_alert.wav";

const BANNER_DURATION_MS = 6000;
const SOUND_URLS = { "booking_alert.wav": bookingSoundUrl };

function createElement(tagName, cssText, textContent = "") {
  const element = Object.assign(document.createElement(tagName), { textContent });
  element.style.cssText = cssText;
  return element;
}

function getBannerContainer() {
  const existingContainer = document.getElementById("notification-banners");
  if (existingContainer) return existingContainer;

  const container = createElement(
    "section",
    `position: fixed; z-index: 10000; top: calc(8px + env(safe-area-inset-top));
     left: 8px; right: 8px; display: grid; gap: 6px;`,
  );
  container.id = "notification-banners";
  container.ariaLabel = "System notifications";
  return document.body.appendChild(container);
}

function playSound(soundFile) {
  // Browsers refuse playback until the user has interacted with the page.
  new Audio(SOUND_URLS[soundFile])
    .play()
    .catch((error) => console.info(`The browser did not play ${soundFile}: ${error.name}`));
}

/** Imitates the system's notification banner, with the channel's sound. */
export function showNotificationBanner({ title, body, channel }, onTap) {
  const banner = createElement(
    "button",
    `padding: 12px 16px; border: 0; border-radius: 20px; text-align: left; cursor: pointer;
     background: #F2F2F4; color: #111; font: 14px/19px system-ui, sans-serif;
     box-shadow: 0 8px 24px rgb(0 0 0 / 40%); overflow-wrap: anywhere;`,
  );
  banner.dataset.channelId = channel.id;
  banner.append(createElement("strong", "display: block", title), body);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };

  getBannerContainer().prepend(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  if (channel.soundFile) playSound(channel.soundFile);
}
