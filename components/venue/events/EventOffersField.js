import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { formatTimeRange } from "../../../lib/domain/dubaiTime";
import { MAX_OFFERS_PER_EVENT } from "../../../lib/domain/eventForm";
import { formatAed } from "../../../lib/domain/money";
import { computeSavingAmount } from "../../../lib/domain/offerForm";
import AppText from "../../ui/AppText";
import LinkButton from "../../ui/LinkButton";
import SettingsGroup from "../../ui/SettingsGroup";
import SettingsRow from "../../ui/SettingsRow";
import EventOfferModal from "../offers/EventOfferModal";

/** The event's offers. They are part of the event's form, and are saved with it. */
export default function EventOffersField({ control }) {
  const { value: offers, onChange } = useController({ control, name: "offers" }).field;
  const [startsAt, endsAt] = useWatch({ control, name: ["startsAt", "endsAt"] });
  // offers.length stands for a new offer.
  const [editedIndex, setEditedIndex] = useState(null);

  function openOffer(index) {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  function replaceEditedOffer(...replacements) {
    onChange([...offers.slice(0, editedIndex), ...replacements, ...offers.slice(editedIndex + 1)]);
    setEditedIndex(null);
  }

  return (
    <View className="-mt-2">
      <View className="min-h-11 flex-row items-center justify-between">
        <AppText variant="label">Offers</AppText>
        {offers.length < MAX_OFFERS_PER_EVENT && (
          <LinkButton label="Add offer" onPress={() => openOffer(offers.length)} />
        )}
      </View>
      {offers.length === 0 ? (
        <AppText variant="detail" color="foregroundSubtle">
          None for this night yet. Your venue offers show on it too.
        </AppText>
      ) : (
        <SettingsGroup>
          {offers.map((offer, index) => (
            <SettingsRow
              key={index}
              icon={offer.active ? "pricetag" : "pause-circle-outline"}
              iconColor={offer.active ? "offer" : undefined}
              label={offer.title}
              detail={offer.active ? formatTimeRange(offer.validFrom, offer.validTo) : "Paused"}
              value={`Saves ${formatAed(computeSavingAmount(offer))}`}
              onPress={() => openOffer(index)}
            />
          ))}
        </SettingsGroup>
      )}
      {editedIndex !== null && (
        <EventOfferModal
          offer={offers[editedIndex]}
          eventTimes={{ startsAt, endsAt }}
          onSave={(fields) => replaceEditedOffer({ id: offers[editedIndex]?.id, ...fields })}
          onRemove={() => replaceEditedOffer()}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}
