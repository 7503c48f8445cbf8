/** The kinds of event in display order. icon is an Ionicons name. */
export const EVENT_KINDS = [
  { value: "live_music", label: "Live music", icon: "mic" },
  { value: "dj", label: "DJ", icon: "disc" },
  { value: "ladies_night", label: "Ladies night", icon: "wine" },
  { value: "brunch", label: "Brunch", icon: "sunny" },
];

const EVENT_KINDS_BY_VALUE = Object.fromEntries(EVENT_KINDS.map((kind) => [kind.value, kind]));

export function getEventKindLabel(kind) {
  return EVENT_KINDS_BY_VALUE[kind].label;
}
