import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { formatDate, getDubaiDate } from "../../lib/domain/dubaiTime";
import { formatAed } from "../../lib/domain/money";
import { useSavingsQuery } from "../../lib/hooks/savings";
import ActionButton from "../ui/ActionButton";
import ActionFooter from "../ui/ActionFooter";
import AppText from "../ui/AppText";
import Divider from "../ui/Divider";
import LinkButton from "../ui/LinkButton";
import { useGoBack } from "../ui/navigation";
import RequestFailedNotice from "../ui/RequestFailedNotice";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import RedeemedTicket from "./RedeemedTicket";

function TotalRow({ label, amount }) {
  return (
    <View accessible className="min-h-11 flex-row items-center justify-between gap-3">
      <AppText color="foregroundMuted" className="shrink">
        {label}
      </AppText>
      <AppText variant="item" tabular>
        {formatAed(amount)}
      </AppText>
    </View>
  );
}

function SavingsTotals({ now }) {
  const { data: savings, error, refetch, isFetching } = useSavingsQuery();
  if (error) return <RequestFailedNotice error={error} onRetry={refetch} busy={isFetching} />;
  if (!savings) return null;

  const month = formatDate(getDubaiDate(now), "MMMM");
  return (
    <View>
      <TotalRow label={`Saved in ${month}`} amount={savings.monthSavedAmount} />
      <Divider />
      <TotalRow label="All time" amount={savings.totalSavedAmount} />
    </View>
  );
}

/** onUseAgain is given while the guest has uses left tonight. */
export default function RedeemedScreen({ offer, cover, redemption, now, onUseAgain }) {
  const goBack = useGoBack();

  return (
    <Screen>
      <ScreenHeader leading="close" />
      <ScrollView contentContainerClassName="gap-3 px-5 pb-4 pt-1">
        <RedeemedTicket offer={offer} cover={cover} redemption={redemption} now={now} />
        <SavingsTotals now={now} />
        {onUseAgain && <LinkButton label="Use this offer again" onPress={onUseAgain} />}
      </ScrollView>
      <ActionFooter>
        <ActionButton
          variant="tonal"
          label="My nights"
          onPress={() => router.dismissTo("/my-nights")}
        />
        <ActionButton label="Done" onPress={goBack} />
      </ActionFooter>
    </Screen>
  );
}
