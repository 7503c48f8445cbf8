import { screen } from "expo-router/testing-library";

import { mockApi } from "../../../dev/testing";
import {
  buildManagedOffer,
  fillField,
  getSentBody,
  pressControl,
  renderForVenue,
} from "../../../dev/testing/venues";
import EditOfferScreen from "./EditOfferScreen";
import NewOfferScreen from "./NewOfferScreen";
import VenueOffersScreen from "./VenueOffersScreen";

const OFFERS_PATH = "/venues/heron/offers";

async function fillSetPriceOffer(setPrice) {
  await renderForVenue(<NewOfferScreen />);
  await pressControl("Set price", "radio");
  await fillField("Offer title", "Tasting menu");
  await fillField("Usual price", "1,200");
  await fillField("Offer price", setPrice);
}

test("previews the coupon while prices are typed", async () => {
  await fillSetPriceOffer("849.5");

  expect(screen.getByText(/^Save AED 350.50/)).toBeVisible();
});

test("sends typed prices as decimal strings", async () => {
  mockApi.onPost(OFFERS_PATH).reply(201, buildManagedOffer());
  await fillSetPriceOffer("٨٤٩");

  await pressControl("Save offer");

  expect(getSentBody("post")).toMatchObject({ referencePrice: "1200.00", setPrice: "849.00" });
});

test("explains an ambiguous amount and sends nothing", async () => {
  await fillSetPriceOffer("49,5");

  await pressControl("Save offer");

  expect(screen.getByText(/could be read two ways/)).toBeVisible();
  expect(mockApi.history.post).toHaveLength(0);
});

test("pauses an offer from the list", async () => {
  let offer = buildManagedOffer();
  mockApi.onGet(OFFERS_PATH).reply(() => [200, { items: [offer], nextCursor: null }]);
  mockApi.onPatch("/offers/cocktails").reply(({ data }) => {
    offer = { ...offer, ...JSON.parse(data) };
    return [200, offer];
  });
  await renderForVenue(<VenueOffersScreen />);

  await pressControl("Pause 2 for 1 cocktails");

  expect(await screen.findByText("Paused")).toBeOnTheScreen();
});

test("deletes an offer only after a confirmation", async () => {
  mockApi.onGet(`${OFFERS_PATH}/cocktails`).reply(200, buildManagedOffer());
  mockApi.onDelete("/offers/cocktails").reply(204);
  await renderForVenue(<EditOfferScreen offerId="cocktails" />);

  await pressControl("Delete offer");
  expect(mockApi.history.delete).toHaveLength(0);
  await pressControl("Delete offer");

  expect(mockApi.history.delete).toHaveLength(1);
  expect(screen).toHavePathname("/venue/offer");
});
