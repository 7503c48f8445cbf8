import { View } from "react-native";

import ControlledFormField from "../../ui/ControlledFormField";

/** @param {{ kind: { value: string, priceHint: string } }} props kind is one of OFFER_KINDS. */
export default function OfferPriceFields({ control, kind }) {
  const numberProps = { control, inputMode: "decimal", className: "min-w-32 flex-1" };
  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
      <ControlledFormField
        {...numberProps}
        name="referencePrice"
        label="Usual price"
        prefix="AED"
        hint={kind.priceHint}
      />
      {kind.value === "set_price" && (
        <ControlledFormField {...numberProps} name="setPrice" label="Offer price" prefix="AED" />
      )}
      {kind.value === "percent_off" && (
        <ControlledFormField
          {...numberProps}
          name="percent"
          label="Discount"
          inputMode="numeric"
          suffix="%"
          hint="From 1 to 90"
        />
      )}
    </View>
  );
}
