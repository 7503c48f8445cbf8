import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { previewSavingAmount } from "../../../lib/domain/offerForm";
import { useNow } from "../../../lib/hooks/clock";
import OfferListItem from "../../offers/OfferListItem";
import AppText from "../../ui/AppText";
import FieldLabel from "../../ui/FieldLabel";

/** The guest's coupon for the values in the form, as it reads once the offer has started. */
export default function OfferPreview({ control }) {
  const values = useWatch({ control });
  const now = useNow();
  const offer = {
    title: values.title.trim() || "Your offer",
    savingAmount: previewSavingAmount(values) ?? "0",
    validFrom: values.validFrom,
    validTo: values.validTo,
  };
  const buttonImage = (
    <View aria-hidden className="min-h-11 justify-center rounded-cornerFull bg-foreground px-3.5">
      <AppText variant="label" color="background">
        Use offer
      </AppText>
    </View>
  );

  return (
    <View className="gap-2">
      <FieldLabel
        label="What guests see"
        detail={values.active ? undefined : "Hidden while paused"}
      />
      <OfferListItem
        offer={offer}
        now={Math.max(now, Date.parse(values.validFrom))}
        trailing={buttonImage}
      />
    </View>
  );
}
