import { View } from "react-native";

import { formatDayAndTime } from "../../../lib/domain/dubaiTime";
import { formatCount } from "../../../lib/domain/text";
import FieldMessage from "../../ui/FieldMessage";
import ChoiceField from "../ChoiceField";

const SCOPES = [
  { value: "single", label: "This night" },
  { value: "following", label: "This and following" },
];

/** Asks which nights of a weekly series a change applies to. */
export default function SeriesScopeField({ event, value, onChange }) {
  const startText = formatDayAndTime(event.startsAt);
  const hint =
    value === "single"
      ? `Only ${startText}`
      : `${startText} and ${formatCount(event.followingCount, "later night")}`;
  return (
    <View className="gap-1">
      <ChoiceField label="Applies to" options={SCOPES} value={value} onChange={onChange} />
      <FieldMessage hint={hint} />
    </View>
  );
}
