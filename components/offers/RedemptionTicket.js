import { View } from "react-native";

import { useShadow } from "../../lib/theme/palette";
import TicketPerforation from "../ui/TicketPerforation";
import OfferStub from "./OfferStub";
import { useTicketColor } from "./ticketStyle";

/** The offer's stub above children. It is dark on light in both themes, as scanners require. */
export default function RedemptionTicket({ offer, cover, now, children }) {
  const shadow = useShadow("card");
  const backgroundColor = useTicketColor();

  return (
    <View className="rounded-corner28" style={shadow}>
      <View className="overflow-hidden rounded-corner28" style={{ backgroundColor }}>
        <OfferStub offer={offer} cover={cover} now={now} />
        <TicketPerforation />
        {children}
      </View>
    </View>
  );
}
