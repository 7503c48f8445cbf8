import { PALETTES } from "../../lib/theme/tokens";
import { getTextStyle } from "../../lib/theme/typography";
import { DATE_TIME_INPUTS } from "../dateTimeInput";

function InlinePicker({ mode, value, colorScheme, onChange }) {
  const input = DATE_TIME_INPUTS[mode];
  const palette = PALETTES[colorScheme];
  const style = {
    colorScheme,
    color: palette.foreground,
    background: palette.containerHigh,
    fontFamily: getTextStyle("section").fontFamily,
    fontSize: 19,
    padding: 16,
    borderRadius: 14,
  };

  return (
    <input
      type={input.type}
      aria-label={input.label}
      defaultValue={input.formatValue(value)}
      style={style}
      onChange={({ target }) => target.value && onChange(input.parseText(target.value, value))}
    />
  );
}

export const dateTimePickerAdapter = { presentation: "inline", InlinePicker };
