import { useController, useWatch } from "react-hook-form";

import { describeWeeklyRepeat, MAX_WEEK_COUNT } from "../../../lib/domain/eventForm";
import SettingsGroup from "../../ui/SettingsGroup";
import SettingsSwitchRow from "../../ui/SettingsSwitchRow";
import Stepper from "../../ui/Stepper";

export default function WeeklyRepeatField({ control }) {
  const startsAt = useWatch({ control, name: "startsAt" });
  const { value: isWeekly, onChange: setIsWeekly } = useController({
    control,
    name: "isWeekly",
  }).field;
  const { value: weekCount, onChange: setWeekCount } = useController({
    control,
    name: "weekCount",
  }).field;

  return (
    <SettingsGroup>
      <SettingsSwitchRow
        icon="repeat"
        label="Repeat weekly"
        detail={isWeekly ? describeWeeklyRepeat({ startsAt, weekCount }) : undefined}
        value={isWeekly}
        onValueChange={setIsWeekly}
      />
      {isWeekly && (
        <Stepper
          label="Weeks"
          hint={`Up to ${MAX_WEEK_COUNT}`}
          value={weekCount}
          min={2}
          max={MAX_WEEK_COUNT}
          onChange={setWeekCount}
          className="py-2.5 pl-[50px] pr-4"
        />
      )}
    </SettingsGroup>
  );
}
