import { router } from "expo-router";
import { View } from "react-native";

import BookingListItem from "../bookings/BookingListItem";
import PlanListItem from "../plans/PlanListItem";
import AppText from "../ui/AppText";
import LinkButton from "../ui/LinkButton";
import SectionTitle from "../ui/SectionTitle";

const SECTION_ACTIONS = {
  Plans: { actionLabel: "New plan", onAction: () => router.push("/plan/new") },
};

/** Renders one row of buildMyNightsRows. */
export default function MyNightsRow({ row, onExpand }) {
  switch (row.type) {
    case "heading":
      return (
        <SectionTitle title={row.label} className="mt-2 px-5" {...SECTION_ACTIONS[row.label]} />
      );
    case "hint":
      return (
        <AppText color="foregroundMuted" className="px-5 pb-2">
          {row.label}
        </AppText>
      );
    case "expander":
      return (
        <LinkButton
          label={row.label}
          className="mx-5 -mt-2"
          onPress={() => onExpand(row.listName)}
        />
      );
    default:
      return (
        <View className="px-5 pb-3">
          {row.type === "plan" ? (
            <PlanListItem plan={row.plan} />
          ) : (
            <BookingListItem booking={row.booking} />
          )}
        </View>
      );
  }
}
