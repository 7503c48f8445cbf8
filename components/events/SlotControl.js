import SegmentedControl from "../ui/SegmentedControl";

const SLOT_OPTIONS = [
  { value: "tonight", label: "Tonight" },
  { value: "weekend", label: "Weekend" },
  { value: "live", label: "Live now", live: true },
];

export default function SlotControl({ slot, onChange, isFloating = false, className }) {
  return (
    <SegmentedControl
      label="When"
      options={SLOT_OPTIONS}
      value={slot}
      onChange={onChange}
      floating={isFloating}
      className={className}
    />
  );
}
